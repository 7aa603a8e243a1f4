export const prayerTimes = {
  names: {
    imsak: 'İmsak',
    sunrise: 'Güneş',
    noon: 'Öğle',
    afternoon: 'İkindi',
    evening: 'Akşam',
    night: 'Yatsı',
  },
  until: {
    imsak: 'İmsak vaktine',
    sunrise: 'Güneşin doğmasına',
    noon: 'Öğle vaktine',
    afternoon: 'İkindi vaktine',
    evening: 'Akşam vaktine',
    night: 'Yatsı vaktine',
    iftar: 'İftar vaktine',
  },
  current: 'Şimdi',
  today: 'Bugün',
  tomorrow: 'Yarın',
  changeCity: '{{city}}, şehri değiştir',
  noCityTitle: 'Şehrinizi seçin',
  noCityMessage: 'Namaz vakitlerini Diyanet’in yöntemiyle, şehrinize göre gösterelim.',
  chooseCity: 'Şehir seç',
  useMyLocation: 'Konumumu kullan',
  locationNote: 'Konumunuz saklanmaz; yalnızca en yakın şehir kaydedilir.',
  unavailableOffline: 'Vakitler çevrimdışıyken gösterilemiyor',
  unavailableMessage:
    'Bugünün vakitleri telefonunuzda kayıtlı değil. İnternete bağlanıp yeniden deneyin.',
  cityPicker: {
    title: 'Şehir seçin',
    search: 'İl, ilçe ya da şehir arayın',
    provinces: 'İller',
    currentCity: 'Seçili şehir',
    searchUnavailable: 'İlçeler ve yurt dışındaki şehirler için internet bağlantısı gerekiyor.',
    credit: 'Yurt dışı şehir verileri: GeoNames (geonames.org), CC BY 4.0',
  },
  table: {
    title: 'Aylık vakitler',
    day: 'Gün',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
  },
  ramadan: {
    iftar: 'İftar',
    day: 'Ramazan’ın {{day}}. günü',
    imsakiye: 'Ramazan imsakiyesi',
    hint: 'Kartını paylaşmak için bir güne dokunun.',
    shareCard: 'Kartı paylaş',
    greeting: 'Hayırlı Ramazanlar',
  },
};

export const prayerTimesErrors = {
  locationDenied: 'Konum izni verilmediği için şehrinizi bulamadık. Aşağıdan seçebilirsiniz.',
  locationOff:
    'Telefonunuzun konumu kapalı olduğu için şehrinizi bulamadık. Aşağıdan seçebilirsiniz.',
  locationUnavailable: 'Konumunuz şu anda alınamadı. Şehrinizi aşağıdan seçebilirsiniz.',
  noNearbyCity: 'Yakınınızda listemizde olan bir şehir yok. Şehrinizi aşağıdan seçebilirsiniz.',
  shareCardFailed: 'Kart paylaşılamadı. Lütfen yeniden deneyin.',
};
