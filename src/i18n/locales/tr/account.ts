import { privacy } from './privacy';

export const account = {
  fields: {
    displayName: 'Ad soyad',
    displayNameHint:
      'Hatimlerde baş harfleriniz görünür; tam adınızı yalnızca hatmi düzenleyen görür.',
    email: 'E-posta',
    password: 'Şifre',
    newPasswordHint: 'En az 8 karakter.',
    phone: 'Telefon',
    phoneHint: 'Sipariş verirken yeniden yazmanız gerekmez.',
  },
  privacy,
  roles: { member: 'Vakıf üyesi', staff: 'Görevli' },
  signIn: {
    title: 'Giriş',
    introduction: 'Hatimlere katılmak ve kitap sipariş etmek için giriş yapın.',
    register: 'Yeni hesap oluştur',
    withCode: 'E-posta koduyla gir',
    forgotPassword: 'Şifremi unuttum',
  },
  register: {
    title: 'Yeni hesap',
    submit: 'Hesap oluştur',
    noticeSummary: 'Bilgilerinizi nasıl kullanıyoruz?',
    acknowledgement: 'Aydınlatma metnini okudum.',
    consent:
      'Dinî inancımı ve vakıf üyeliğimi gösterebilecek bilgilerimin (hatim katılımı, okuma ve sipariş kayıtları) bu hizmetler için işlenmesine ve yurt dışındaki sunucularda saklanmasına açık rıza veriyorum.',
    completeTitle: 'Kaydınızı tamamlayın',
    completeIntroduction:
      '{{email}} adresiyle başladığınız kayıt yarım kalmış. Tamamlamak için bilgilerinizi onaylayın.',
    completeSubmit: 'Kaydı tamamla',
  },
  resetPassword: {
    title: 'Şifre yenileme',
    introduction: 'E-posta adresinizi yazın; yeni şifre belirlemeniz için bir bağlantı gönderelim.',
    submit: 'Bağlantı gönder',
    sentTitle: 'E-postanıza bakın',
    sentMessage:
      '{{email}} adresiyle bir hesabınız varsa bağlantı gönderildi. Göremezseniz istenmeyen posta klasörüne de bakın.',
    backToSignIn: 'Girişe dön',
  },
  signInCode: {
    title: 'Kodla giriş',
    introduction: 'Şifreye gerek yok. E-posta adresinize 6 haneli bir giriş kodu gönderelim.',
    send: 'Kod gönder',
    sent: '{{email}} adresiyle bir hesabınız varsa kod gönderildi. Göremezseniz istenmeyen posta klasörüne de bakın.',
    code: 'Giriş kodu',
    codeHint: 'Kod {{minutes}} dakika geçerlidir.',
    resend: 'Yeni kod gönder',
    resent: 'Yeni kod gönderildi',
    mailSubject: 'Rahle giriş kodunuz',
    mailText:
      'Giriş kodunuz: {{code}}\n\nKod {{minutes}} dakika geçerlidir ve bir kez kullanılır. Kimseyle paylaşmayın.\n\nBu kodu siz istemediyseniz bu iletiyi dikkate almayın.',
    mailPasswordNotice:
      'Adresiniz henüz doğrulanmadığı için, bu kodla girdiğinizde şifreniz geçersiz olur ve diğer cihazlardaki oturumlarınız kapanır. Yeni şifreyi “Şifremi unuttum” ile belirleyebilirsiniz.',
  },
  verification: {
    title: 'E-posta adresinizi doğrulayın',
    message: '{{email}} adresine gelen bağlantıyı açın.',
    check: 'Doğruladım',
    resend: 'Yeniden gönder',
    resent: 'Doğrulama bağlantısı gönderildi',
    verified: 'E-posta adresiniz doğrulandı',
    notVerified: 'Adresiniz henüz doğrulanmamış. E-postadaki bağlantıyı açın.',
  },
  profile: {
    guestTitle: 'Hoş geldiniz',
    guestMessage:
      'Hatimlere katılmak, kitap sipariş etmek ve kaldığınız yeri her cihazda bulmak için giriş yapın.',
    edit: 'Bilgilerimi düzenle',
    editTitle: 'Bilgilerim',
    staffArea: 'Yönetim',
    orders: 'Siparişlerim',
    sayings: 'Sözler',
    settings: 'Ayarlar',
    notifications: 'Bildirimler',
    support: 'Bilgi ve destek',
    accountSection: 'Hesap',
    signOut: 'Çıkış yap',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutMessage:
      'Aldığınız cüzler ve siparişleriniz hesabınızda kalır. Vakitleri ve indirdiğiniz kitapları kullanmayı sürdürebilirsiniz.',
  },
  membership: {
    title: 'Vakıf üyeliği',
    explanation:
      'Hatimleri vakıf üyeleri başlatır. Üyeyseniz ya da üye olmak istiyorsanız vakıf görevlilerine başvurup hesabınızın e-posta adresini ({{email}}) bildirin.',
    writeMessage: 'Görevlilere yazın',
  },
  language: { title: 'Dil', system: 'Telefonun dili', tr: 'Türkçe', en: 'English' },
  feedback: {
    title: 'Görüş ve öneri',
    introduction:
      'Görüşünüzü, önerinizi ya da karşılaştığınız bir sorunu yazın; mesajınızı vakıf görevlileri okur.',
    label: 'Mesajınız',
    characterCount: '{{length}} / {{maxLength}}',
    signedInNote:
      'Size dönebilmemiz için adınız ve e-posta adresiniz mesajınızla birlikte iletilir.',
    guestNote: 'Mesajınız isimsiz iletilir. Yanıt isterseniz size nasıl ulaşacağımızı da yazın.',
    submit: 'Gönder',
    sent: 'Mesajınız iletildi, teşekkür ederiz',
  },
  about: {
    title: 'Hakkında',
    version: 'Sürüm {{version}}',
    description:
      'Hatimler, namaz vakitleri, dinî günler ve vakıf yayınları bir arada. Reklam gösterilmez, bağış toplanmaz.',
    data: 'Veriler',
    design: 'Yazı tipleri ve simgeler',
    libraries: 'Açık kaynak kütüphaneler',
    licenceText: 'Lisans metnini aç',
    cities: 'Şehirler ve koordinatlar (seçilip uyarlandı)',
    districts: 'İl ve ilçe adları',
  },
  deletion: {
    action: 'Hesabımı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Hesabınız {{days}} gün sonra, {{date}} tarihinde silinir. O güne kadar kullanabilir, silmekten vazgeçebilirsiniz.',
    personalData:
      'Adınız, iletişim bilgileriniz, favorileriniz, yer imleriniz, okuma kayıtlarınız ve mesajlarınız silinir.',
    readings:
      'Bitirmediğiniz cüzler boşa çıkar. Adınız ve yazdığınız niyetler hatimlerden kaldırılır.',
    orders:
      'Siparişleriniz yasa gereği, adınız olmadan saklanır. Yoldaki bir siparişin adresi teslimata kadar kalır.',
    confirmation: 'Silme tamamlandığında size e-posta göndeririz.',
    confirm: 'Silme talebi oluştur',
    requested: 'Talebiniz alındı. {{date}} tarihine kadar vazgeçebilirsiniz.',
    pending: 'Hesabınız {{date}} tarihinde silinecek.',
    cancel: 'Silmekten vazgeç',
    cancelled: 'Silme talebiniz iptal edildi',
    mailSubject: 'Rahle hesabınız silindi',
    mailText:
      'Rahle hesabınız ve kişisel verileriniz silindi.\n\nVarsa siparişleriniz yasa gereği, adınız olmadan saklanır. Henüz teslim edilmemiş bir siparişin adresi, sipariş sonuçlandığında silinir.\n\nDilediğiniz zaman yeni bir hesap açabilirsiniz.',
  },
  members: {
    title: 'Üyeler',
    search: 'E-posta adresiyle ara',
    currentHolders: 'Üyeler ve görevliler',
    unverified: 'Doğrulanmamış',
    unverifiedMessage: 'Bu kişi e-posta adresini doğrulayana kadar yetki verilemez.',
    memberDescription: 'Hatim başlatır ve yönetir',
    staffDescription: 'İçerikleri, siparişleri ve üyeleri yönetir',
    ownStaffWarning: 'Kendi görevli yetkinizi kaldırıyorsunuz; yönetim ekranlarına giremezsiniz.',
    saved: 'Yetkiler kaydedildi',
    notFoundTitle: 'Bu adresle bir hesap yok',
    notFoundMessage: 'Adresi kontrol edin. Kişinin önce uygulamada hesap açması gerekir.',
  },
  inbox: {
    title: 'Görüşler ve şikâyetler',
    open: {
      label: 'Bekleyen',
      emptyTitle: 'Bekleyen mesaj yok',
      emptyMessage: 'Kullanıcıların görüşleri ve hatim şikâyetleri burada görünür.',
    },
    resolved: {
      label: 'Tamamlanan',
      emptyTitle: 'Tamamlanan mesaj yok',
      emptyMessage: 'Tamamladığınız mesajlar burada saklanır.',
    },
    kinds: { feedback: 'Görüş', report: 'Hatim şikâyeti' },
    guest: 'Misafir',
    noReason: 'Gerekçe yazılmamış.',
    openReading: 'Hatmi aç',
    reply: 'Yanıtla',
    resolve: 'Tamamla',
    reopen: 'Yeniden aç',
  },
};

export const accountErrors = {
  invalidDisplayName: 'Adınızı ve soyadınızı yazın (2–60 karakter).',
  passwordRequired: 'Şifrenizi yazın.',
  passwordLength: 'Şifreniz 8–128 karakter olmalı.',
  weakPassword: 'Bu şifre yeterince güçlü değil. Daha uzun bir şifre seçin.',
  wrongCredentials: 'E-posta adresi ya da şifre hatalı.',
  emailInUse: 'Bu adresle bir hesap zaten var. Giriş yapın ya da şifrenizi yenileyin.',
  accountDisabled: 'Bu hesap kullanıma kapatılmış. Lütfen vakıfla iletişime geçin.',
  accountDeleted: 'Bu hesap silinmiş.',
  noticeNotAcknowledged: 'Aydınlatma metnini okuyup bu kutuyu işaretleyin.',
  consentRequired:
    'Hesap açmak için açık rızanız gerekiyor. Vakitleri ve kitapları hesapsız da kullanabilirsiniz.',
  signInCodeFormat: 'E-postadaki 6 haneli kodu yazın.',
  wrongSignInCode: 'Kod hatalı ya da artık geçerli değil. Kontrol edin veya yeni kod isteyin.',
  signInCodeLimit:
    'Bu adres için bugün çok fazla kod istendi. Şifrenizi yenileyerek giriş yapabilirsiniz.',
  feedbackLength: 'Mesajınız 10–2000 karakter olmalı.',
  reportReasonLength: 'Gerekçe en çok 2000 karakter olabilir.',
  feedbackLimit: 'Kısa sürede çok fazla mesaj gönderildi. Bir saat sonra yeniden deneyin.',
  roleNeedsVerifiedEmail: 'Yetki yalnızca e-posta adresi doğrulanmış hesaplara verilebilir.',
  lastStaffAccount: 'Bu, son görevli hesabı. Önce başka birini görevli yapın.',
  linkNotOpened: 'Bağlantıyı açacak bir uygulama bulunamadı.',
};
