export const audio = {
  emptyTitle: 'Henüz ses kaydı yok',
  emptyMessage: 'Vakfın ses kayıtları eklendikçe burada görünür.',
  browseBooks: 'Kitaplara göz at',
  play: 'Dinle',
  pause: 'Duraklat',
  replay: 'Baştan dinle',
  close: 'Oynatıcıyı kapat',
  openPlayer: 'Oynatıcıyı aç: {{title}}',
  recordLabel: '{{action}}: {{title}}, {{speaker}}, {{duration}}',
  seek: 'Kayıttaki yeriniz',
  seconds: '{{seconds}} sn',
  skipBackward: '{{seconds}} saniye geri',
  skipForward: '{{seconds}} saniye ileri',
  statuses: {
    loading: 'Yükleniyor…',
    failed: 'Kayıt açılamadı',
  },
};

export const audioErrors = {
  playbackFailed: 'Kayıt açılamadı. Bağlantınız kesilmiş ya da kayıt kaldırılmış olabilir.',
};
