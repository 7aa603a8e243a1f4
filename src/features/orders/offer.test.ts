import { sampleBook, sampleSeller } from '../../../dev/testing/orderSamples';
import { createOffer, findOrderBlocker, isSameOffer } from './offer';

describe('findOrderBlocker', () => {
  it('finds none for a book in stock from a complete seller', () => {
    expect(findOrderBlocker(sampleBook, sampleSeller)).toBeNull();
  });

  it.each(Object.keys(sampleSeller))('blocks ordering while the seller’s %s is missing', (key) => {
    expect(findOrderBlocker(sampleBook, { ...sampleSeller, [key]: '' })).toBe(
      'orderingUnavailable',
    );
  });

  it('blocks a book without stock', () => {
    expect(findOrderBlocker({ ...sampleBook, stock: 0 }, sampleSeller)).toBe('bookSoldOut');
  });
});

describe('isSameOffer', () => {
  const offer = createOffer(sampleBook, sampleSeller);

  it('ignores a change of stock', () => {
    expect(isSameOffer(offer, createOffer({ ...sampleBook, stock: 1 }, sampleSeller))).toBe(true);
  });

  it('ignores the order of the seller’s fields', () => {
    const { name, ...otherDetails } = sampleSeller;

    expect(isSameOffer(offer, createOffer(sampleBook, { ...otherDetails, name }))).toBe(true);
  });

  it('detects a change of title', () => {
    const changedOffer = createOffer({ ...sampleBook, title: 'Divan' }, sampleSeller);

    expect(isSameOffer(offer, changedOffer)).toBe(false);
  });
});
