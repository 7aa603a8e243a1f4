export const notifications = {
  title: 'Bildirimler',
  titleWithUnread: 'Bildirimler, okunmamış bildiriminiz var',
  types: {
    prayer: { title: 'Namaz vakitleri', description: 'Vakit girdiğinde' },
    reading: { title: 'Hatimler', description: 'Son günden önce ve tamamlanınca' },
    holyDay: { title: 'Dinî günler', description: 'Bir hafta önce, bir gün önce, sabahı' },
    order: { title: 'Siparişler', description: 'Durum değiştiğinde' },
    dailySaying: { title: 'Günün sözü', description: 'Her sabah {{time}}' },
  },
  settingsTitle: 'Bildirim ayarları',
  inbox: {
    unread: 'Yeni',
    markAllRead: 'Tümünü okundu say',
    emptyTitle: 'Henüz bildiriminiz yok',
    emptyMessage: 'Katıldığınız hatimlerle ve siparişlerinizle ilgili haberler burada görünür.',
    openSettings: 'Bildirimleri ayarla',
    guestTitle: 'Hatim ve sipariş haberleri',
    guestMessage:
      'Bunları görmek için giriş yapın. Namaz vakti, dinî gün ve günün sözü bildirimleri için hesap gerekmez.',
  },
  quietHours: {
    title: 'Sessiz saatler',
    description: 'Bu aralıkta bildirim gelmez',
    start: 'Başlangıç',
    end: 'Bitiş',
    conflict_one: '{{names}} bu aralıkta; bildirimi gelmeyecek.',
    conflict_other: '{{names}} bu aralıkta; bildirimleri gelmeyecek.',
    emptyRange: 'Başlangıç ve bitiş aynı olduğu için hiçbir bildirim susturulmuyor.',
    holyDayReminder: 'Dinî gün hatırlatması',
    sectionReminder: 'Cüz hatırlatması',
  },
  access: {
    settingsNotOpened: 'Ayarlar açılamadı. Telefonunuzun ayarlarından Rahle’yi seçin.',
    notRequested: 'Bildirim alabilmeniz için izin vermeniz gerekiyor.',
    allow: 'İzin ver',
    blocked: 'Rahle’nin bildirimleri telefonunuzun ayarlarında kapalı; hiçbir bildirim gelmeyecek.',
    typesBlocked: 'Şu bildirimler telefonunuzun ayarlarında kapalı: {{names}}.',
    openSettings: 'Telefon ayarlarını aç',
  },
  exactAlarms: {
    title: 'Bildirimler tam vaktinde gelsin',
    message:
      'Telefonunuzda “Alarmlar ve hatırlatıcılar” izni kapalı. İzin vermezseniz bildirimler bir saate kadar gecikebilir.',
    openSettings: 'Alarm iznini aç',
    later: 'Daha sonra',
  },
  test: {
    send: 'Deneme bildirimi gönder',
    sent: 'Deneme bildirimi gönderildi',
    title: 'Bildirimler çalışıyor',
    body: 'Rahle’nin bildirimleri böyle görünecek.',
  },
  holyDayToggles: {
    title: 'Hatırlatmalar',
    weekBefore: 'Bir hafta önce',
    dayBefore: 'Bir gün önce',
    morning: 'O günün sabahı',
    time: 'Saat {{time}}',
    quietTime: '{{time}} sessiz saatlere denk geliyor; bildirim gelmeyecek',
    typeOff: 'Dinî gün bildirimleri kapalı olduğu için bu hatırlatmalar gelmez.',
    enable: 'Bildirimleri aç',
  },
  prayer: {
    title: '{{name}} vakti',
    openApp: 'Vakit bildirimlerinin sürmesi için lütfen Rahle’yi açın.',
    cityRequired: 'Namaz vakti bildirimleri, şehrinizi seçtiğinizde başlar.',
    chooseCity: 'Şehir seç',
  },
  holyDay: {
    weekBefore: 'Bir hafta kaldı: {{date}}.',
    dayBefore: 'Yarın, {{date}}.',
    morning: 'Bugün, {{date}}. Mübarek olsun.',
  },
  sectionDue_one: 'Yarın son gün. Sizdeki cüz: {{numbers}}.',
  sectionDue_other: 'Yarın son gün. Sizdeki cüzler: {{numbers}}.',
  readingCompleted: {
    title: 'Hatim tamamlandı',
    body: '“{{title}}” için otuz cüzün hepsi okundu. Allah kabul etsin.',
  },
  orderStatus: {
    confirmed: 'Siparişiniz onaylandı',
    shipped: 'Siparişiniz kargoya verildi',
    delivered: 'Siparişiniz teslim edildi',
    cancelled: 'Siparişiniz iptal edildi',
    body: 'Sipariş no {{orderNumber}}',
  },
};

export const notificationsErrors = {
  notificationsBlocked: 'Önce telefonunuzun ayarlarından bildirimlere izin verin.',
  quietHoursActive: 'Şu an sessiz saatlerdesiniz; bu aralıkta bildirim gelmez.',
};
