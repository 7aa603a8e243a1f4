import { saveSayingContract } from '../../src/features/staff/contentContracts';
import type { SeedContext } from './seedContext';

interface Work {
  author: string;
  sourceTitle: string;
  sayings: [category: string, text: string][];
}

// Public-domain verse in today's spelling. Text, author and work were checked against digital
// copies, not against print. The categories are model-labelled.
const WORKS: Work[] = [
  {
    author: 'Yunus Emre',
    sourceTitle: 'Dîvân',
    sayings: [
      ['İlim', 'İlim ilim bilmektir,\nİlim kendin bilmektir.'],
      ['İlim', 'Okudum bildim deme,\nÇok tâat kıldım deme.'],
      ['Gönül', 'Bir kez gönül yıktın ise\nBu kıldığın namaz değil.'],
      [
        'Gönül',
        'Gönül Çalab’ın tahtı,\nÇalap gönüle baktı;\nİki cihan bedbahtı\nKim gönül yıkar ise.',
      ],
      ['Gönül', 'Hepisinden iyice\nBir gönüle girmektir.'],
      ['Sevgi', 'Sevelim sevilelim,\nDünya kimseye kalmaz.'],
      ['Sevgi', 'Dostun evi gönüllerdir,\nGönüller yapmağa geldim.'],
      [
        'Sevgi',
        'Ne varlığa sevinirim,\nNe yokluğa yerinirim;\nAşkın ile avunurum,\nBana seni gerek seni.',
      ],
      ['Tevazu', 'Er odur ki alçak dura,\nYüceden bakan göz değil.'],
      [
        'Tevazu',
        'Dervişlik dedikleri\nHırka ile taç değil;\nGönlün derviş eyleyen\nHırkaya muhtaç değil.',
      ],
    ],
  },
  {
    author: 'Erzurumlu İbrahim Hakkı',
    sourceTitle: 'Tefvîznâme',
    sayings: [
      ['Tevekkül', 'Hak şerleri hayreyler,\nZannetme ki gayreyler,\nÂrif anı seyreyler.'],
      ['Tevekkül', 'Mevlâ görelim neyler,\nNeylerse güzel eyler.'],
      ['Gönül', 'Hiç kimseye hor bakma,\nİncitme, gönül yıkma,\nSen nefsine yan çıkma.'],
      ['Tevekkül', 'Bir işi murad etme,\nOlduysa inad etme,\nHak’tandır o, reddetme.'],
    ],
  },
  {
    author: 'Süleyman Çelebi',
    sourceTitle: 'Vesîletü’n-Necât (Mevlid)',
    sayings: [
      ['İbadet', 'Allah adın zikredelim evvelâ,\nVâcib oldur cümle işte her kula.'],
      ['İbadet', 'Her nefeste Allah adın de müdâm,\nAllah adıyla olur her iş tamâm.'],
    ],
  },
  {
    author: 'Mehmet Âkif Ersoy',
    sourceTitle: 'Safahat',
    sayings: [
      [
        'Adalet',
        'Zulmü alkışlayamam, zâlimi aslâ sevemem;\nGelenin keyfi için geçmişe kalkıp sövemem.',
      ],
      ['İlim', 'Doğrudan doğruya Kur’ân’dan alıp ilhâmı,\nAsrın idrâkine söyletmeliyiz İslâm’ı.'],
      [
        'Gayret',
        'Bir baksana: Gökler uyanık, yer uyanıktır;\nDünyâ uyanıkken uyumak maskaralıktır!',
      ],
    ],
  },
];

export async function seedSayings({ callAs }: SeedContext): Promise<void> {
  const sayings = WORKS.flatMap(({ sayings: verses, ...work }) =>
    verses.map(([category, text]) => ({ ...work, category, text })),
  );
  for (const [index, saying] of sayings.entries()) {
    const id = `saying-${index + 1}`;
    await callAs('staff', saveSayingContract, { ...saying, id, publishOn: null, active: true });
  }
}
