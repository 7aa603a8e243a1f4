import { createHash } from 'node:crypto';
import { sampleBook, sampleDetails, sampleSeller } from '../../../dev/testing/orderSamples';
import { LANGUAGES, type Language } from '../common/schemas';
import { buildContract, type Contract } from './salesContract';
import { CONTRACT_VERSION, createOffer } from './offer';

/** When the wording changes, raise `CONTRACT_VERSION` and add its checksum here. */
const CHECKSUMS_BY_VERSION: Record<number, string> = { 1: 'c707746b941c0fca' };

const email = 'buyer@example.com';

function buildSampleContract(language: Language, details = sampleDetails, seller = sampleSeller) {
  return buildContract({ offer: createOffer(sampleBook, seller), details, email, language });
}

function getText(parts: Contract['parts']) {
  return parts.flatMap(({ sections }) => sections.map(({ text }) => text)).join('\n');
}

describe.each(LANGUAGES)('in "%s"', (language) => {
  const { parts } = buildSampleContract(language);

  it.each(Object.entries({ ...sampleSeller, phone: '0212 000 00 00' }))(
    'states the seller’s %s',
    (_key, detail) => {
      expect(getText(parts)).toContain(detail);
    },
  );

  it('states the buyer and the delivery address', () => {
    const { fullName, address, city } = sampleDetails;

    expect(getText(parts)).toContain([fullName, address, city, '0500 000 00 00', email].join('\n'));
  });

  it('leaves no placeholder', () => {
    expect(getText(parts)).not.toMatch(/{{|orders\.contract/);
  });

  it('ends with the goods, the total and the withdrawal terms together', () => {
    expect(getText(parts.slice(-1))).toMatch(/Mevlid[^]*₺340[.,]00[^]*14/);
  });
});

it('keeps translation syntax in typed text as it is', () => {
  const typedText = '{{total}} $t(common.back) $&';
  const details = { ...sampleDetails, fullName: typedText };
  const seller = { ...sampleSeller, paymentInstructions: `Ödeme: ${typedText}` };

  const text = getText(buildSampleContract('tr', details, seller).parts);

  expect(text).toContain(`${typedText}\n${details.address}`);
  expect(text).toContain(seller.paymentInstructions);
});

it('has one wording for each version', () => {
  const contracts = LANGUAGES.map((language) => buildSampleContract(language));

  const checksum = createHash('sha256').update(JSON.stringify(contracts)).digest('hex');

  expect(checksum.slice(0, 16)).toBe(CHECKSUMS_BY_VERSION[CONTRACT_VERSION]);
});
