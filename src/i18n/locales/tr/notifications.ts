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

export const notificationsErrors = {};
