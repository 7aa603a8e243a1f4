export const reader = {
  previousPage: 'Önceki sayfa',
  nextPage: 'Sonraki sayfa',
  showControls: '{{title}}. Okuma menüsünü aç',
  pagesLeft_one: 'Bölümde {{count}} sayfa kaldı',
  pagesLeft_other: 'Bölümde {{count}} sayfa kaldı',
  lastPage: 'Bölümün son sayfası',
  position: 'Kitaptaki yeriniz',
  returnTo: 'Geri dön · %{{percent}}',
  note: 'Dipnot',
  numberedNote: 'Dipnot {{number}}',
  continueReading: 'Okumaya devam edin',
  notDownloaded: 'Kitap bu cihazda yok. İndirdiğinizde kaldığınız yerden açılır.',
  contents: {
    title: 'İçindekiler',
    emptyTitle: 'İçindekiler listesi yok',
    emptyMessage: 'Bu kitapta kaydırma çubuğuyla ya da arayarak gezinebilirsiniz.',
    current: 'Buradasınız',
  },
  bookmarks: {
    title: 'Yer imleri',
    add: 'Yer imi ekle',
    remove: 'Yer imini kaldır',
    onPage: 'Bu sayfada yer imi var',
    emptyTitle: 'Henüz yer imi yok',
    emptyMessage: 'Dönmek istediğiniz sayfada, üstteki yer imi simgesine dokunun.',
    emptyAction: 'Kitaba dön',
  },
  search: {
    title: 'Kitapta ara',
    hintTitle: 'Ne arıyorsunuz?',
    hintMessage: 'En az iki harf yazın. Büyük-küçük harf ve şapka işareti fark etmez.',
    resultCount_one: '{{count}} sonuç',
    resultCount_other: '{{count}} sonuç',
    firstResults: 'İlk {{count}} sonuç',
  },
  appearance: {
    title: 'Görünüm',
    theme: 'Sayfa rengi',
    themes: { light: 'Açık', sepia: 'Sepya', dark: 'Koyu' },
    textSizes: { small: 'Küçük', medium: 'Orta', large: 'Büyük' },
  },
  offer: {
    otherDevice: 'Diğer cihazınızda kaldığınız yer: {{position}}',
    guest: 'Giriş yapmadan önce kaldığınız yer: {{position}}',
    accept: 'Oraya git',
    decline: 'Burada kal',
  },
  end: {
    title: 'Kitabı bitirdiniz',
    close: 'Kitabı kapat',
    restart: 'Baştan oku',
  },
};

export const readerErrors = {
  tooManyBookmarks: 'Bir kitaba en fazla {{max}} yer imi ekleyebilirsiniz. Önce birini kaldırın.',
};
