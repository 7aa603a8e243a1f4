import type { Saying } from '../../src/features/sayings/saying';

/** A saying whose text, author and category follow from `index`. */
export function buildSaying(index: number, overrides: Partial<Saying> = {}): Saying {
  return {
    id: `saying-${String(index).padStart(5, '0')}`,
    text: `Deneme metni ${index}: uzunluğu ortalama bir söz kadar olan,\niki satırlık bir örnek cümle.`,
    author: `Yazar ${index % 40}`,
    sourceTitle: 'Deneme eseri',
    category: `Konu ${index % 12}`,
    publishOn: null,
    active: true,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildSayings(sayingCount: number): Saying[] {
  return Array.from({ length: sayingCount }, (_, index) => buildSaying(index));
}
