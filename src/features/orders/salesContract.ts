import { z } from 'zod';
import { getTranslator } from '../../i18n/locales/translate';
import type { Language } from '../common/schemas';
import { calculateTotal, formatPrice } from './money';
import type { Offer } from './offer';
import type { OrderDetails } from './orderForms';
import { formatPhone } from './phone';

const sectionSchema = z.object({ id: z.string(), heading: z.string(), text: z.string() });

/** The plain text that a buyer accepts. The app, the order and the e-mail all hold this value. */
export const contractSchema = z.object({
  version: z.int(),
  parts: z.array(z.object({ id: z.string(), title: z.string(), sections: z.array(sectionSchema) })),
  /** The label of the box that the buyer ticks. */
  acceptance: z.string(),
});

export type Contract = z.infer<typeof contractSchema>;

const PART_SECTIONS = [
  {
    partId: 'information',
    sectionIds: [
      'seller',
      'buyer',
      'goods',
      'total',
      'payment',
      'delivery',
      'withdrawal',
      'returns',
      'withdrawalException',
      'disputes',
    ],
  },
  {
    partId: 'agreement',
    sectionIds: ['parties', 'subject', 'sellerDuties', 'buyerDuties', 'formation'],
  },
  { partId: 'summary', sectionIds: ['goods', 'total', 'withdrawalSummary'] },
] as const;

/** The only section with personal data. */
const BUYER_SECTION_ID = 'buyer';

interface ContractFacts {
  offer: Offer;
  details: OrderDetails;
  email: string;
  language: Language;
}

export function buildContract({ offer, details, email, language }: ContractFacts): Contract {
  const t = getTranslator(language);
  const values = {
    seller: { ...offer.seller, phone: formatPhone(offer.seller.phone) },
    bookTitle: offer.bookTitle,
    bookAuthor: offer.bookAuthor,
    quantity: details.quantity,
    price: formatPrice(offer.priceTry, language),
    total: formatPrice(calculateTotal(offer.priceTry, details.quantity), language),
  };
  const { fullName, address, city, phone } = details;
  // Joined instead of interpolated, so that nothing the buyer types is read as a placeholder.
  const buyerText = [fullName, address, city, formatPhone(phone), email].join('\n');

  return {
    version: offer.contractVersion,
    parts: PART_SECTIONS.map(({ partId, sectionIds }) => ({
      id: partId,
      title: t(`orders.contract.titles.${partId}`),
      sections: sectionIds.map((id) => ({
        id,
        heading: t(`orders.contract.sections.${id}.heading`),
        text:
          id === BUYER_SECTION_ID ? buyerText : t(`orders.contract.sections.${id}.text`, values),
      })),
    })),
    acceptance: t('orders.contract.acceptance'),
  };
}

/** Removes the buyer's details, and keeps the terms as they were accepted. */
export function anonymiseContract(contract: Contract, language: Language): Contract {
  const text = getTranslator(language)('orders.buyerErased');
  return {
    ...contract,
    parts: contract.parts.map((part) => ({
      ...part,
      sections: part.sections.map((section) =>
        section.id === BUYER_SECTION_ID ? { ...section, text } : section,
      ),
    })),
  };
}
