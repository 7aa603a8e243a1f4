export const privacy = {
  title: 'Aydınlatma metni',
  version: '6698 sayılı Kanun (KVKK) uyarınca · Sürüm {{version}}',
  details: {
    name: 'Unvan',
    registrationNumber: 'MERSİS / vergi no',
    address: 'Adres',
    phone: 'Telefon',
    email: 'E-posta',
  },
  sections: {
    controller: {
      heading: 'Veri sorumlusu',
      paragraphs: [
        'Kişisel verilerinizi, veri sorumlusu olarak Rahle’yi yayımlayan vakıf işler. Uygulamada reklam gösterilmez; verileriniz satılmaz ve pazarlama için kullanılmaz.',
      ],
    },
    data: {
      heading: 'İşlenen veriler',
      paragraphs: [
        'Kimlik ve iletişim: adınız, e-posta adresiniz, verirseniz telefonunuz, sipariş verirseniz teslimat adresiniz.',
        'Konum: seçtiğiniz şehir ve saat diliminiz. Konumunuzu kullanmamıza izin verirseniz yaklaşık konumunuz en yakın şehri bulmak için sunucumuza gönderilir; saklanmaz.',
        'Tanımlayıcılar: hesap numaranız, cihazınızın bildirim anahtarı ve güvenlik amacıyla IP adresiniz.',
        'Kullanım: hatimleriniz ve cüzleriniz, adına cüz ayırdığınız kişilerin adları, favori sözleriniz, yer imleriniz, kitaplarda kaldığınız yer, siparişleriniz, bildirim ve dil tercihleriniz, aydınlatma ve açık rıza kayıtlarınız, bize yazdıklarınız.',
        'Giriş yaptığınızda konum, iletişim bilgileri ve tanımlayıcılar hesabınızla ilişkilendirilir. Vakıf üyeliğiniz ve dinî inancınızı gösterebilecek kullanım bilgileri özel nitelikli kişisel veridir.',
      ],
    },
    purposes: {
      heading: 'İşleme amaçları',
      paragraphs: [
        'Hesabınızı açmak ve korumak, hatimleri yürütmek, şehrinizin vakitlerini göstermek, kaldığınız yeri cihazlarınız arasında eşitlemek, siparişlerinizi teslim etmek, seçtiğiniz bildirimleri göndermek, mesajlarınızı yanıtlamak ve yasal yükümlülükleri yerine getirmek.',
      ],
    },
    legalBasis: {
      heading: 'Toplama yöntemi ve hukuki sebep',
      paragraphs: [
        'Veriler, doldurduğunuz formlardan ve uygulamayı kullanımınızdan elektronik ortamda toplanır.',
        'Hesap ve sipariş verileri sözleşmenin kurulması ve ifası (m. 5/2-c), sipariş kayıtları hukuki yükümlülük (m. 5/2-ç), güvenlik kayıtları ve mesajlarınız meşru menfaat (m. 5/2-f), özel nitelikli veriler açık rızanız (m. 6) sebebiyle işlenir.',
      ],
    },
    recipients: {
      heading: 'Kimlerle paylaşılır?',
      paragraphs: [
        'Hatimlerde diğer kullanıcılar yalnızca baş harflerinizi, hatmi düzenleyen ise tam adınızı görür. Başlattığınız hatmin başlığını ve niyetini giriş yapan herkes görür; hatmi bir vakıf üyesinin başlattığı da anlaşılır.',
        'Vakıf görevlileri adınızı, e-posta adresinizi, üyelik durumunuzu, siparişlerinizi ve mesajlarınızı görür. Teslimat bilgileriniz kargo şirketine, e-posta adresiniz e-posta hizmet sağlayıcısına iletilir. Kapakları, kitapları ve ses kayıtlarını barındıran sunucu IP adresinizi görür. Kanun gerektirdiğinde yetkili kurumlara bilgi verilir.',
        'Uygulama Google’ın Firebase hizmetini kullanır. Bu nedenle verileriniz yurt dışındaki sunucularda işlenir ve saklanır (m. 9).',
      ],
    },
    retention: {
      heading: 'Saklama süresi',
      paragraphs: [
        'Verileriniz hesabınız açık kaldığı sürece saklanır. Hesabınız silindikten sonra sipariş kayıtları, adınız ve iletişim bilgileriniz olmadan yasal süre boyunca tutulur. Hesabınızdan geriye yalnızca hesap numarası ile silindiğine dair kayıt kalır. Yedeklerdeki kopyalar, yedeklerin süresi dolunca silinir.',
      ],
    },
    deletion: {
      heading: 'Hesabınızı silme',
      paragraphs: [
        'Uygulamada Profil sekmesinden “Hesabımı sil”i seçin. Uygulamayı kullanamıyorsanız hesabınızın e-posta adresinden vakfa yazın. Açık rızanızı da bu yolla geri alabilirsiniz.',
        'Uygulamadan yaptığınız talepten {{days}} gün sonra hesabınız, kişisel verileriniz ve yazdıklarınız silinir; size e-postayla bildirilir. O güne kadar vazgeçebilirsiniz. Teslim edilmemiş bir siparişteki ad, telefon ve adres, sipariş sonuçlanana kadar kalır.',
      ],
    },
    rights: {
      heading: 'Haklarınız',
      paragraphs: [
        'Kanun’un 11. maddesine göre verilerinizin işlenip işlenmediğini, amacını ve amacına uygun kullanılıp kullanılmadığını, yurt içinde ve dışında kimlere aktarıldığını öğrenebilir, bilgi isteyebilirsiniz.',
        'Eksik ya da yanlış verilerin düzeltilmesini, verilerinizin silinmesini ve bunların aktarıldığı kişilere bildirilmesini isteyebilir; yalnızca otomatik analizle aleyhinize çıkan bir sonuca itiraz edebilir; hukuka aykırı işlemeden doğan zararınızın giderilmesini talep edebilirsiniz.',
        'Başvurunuzu vakfın adresine yazılı olarak ya da hesabınızın e-posta adresinden iletin. En geç otuz gün içinde ücretsiz yanıtlanır. Yanıtı yeterli bulmazsanız Kişisel Verileri Koruma Kuruluna şikâyette bulunabilirsiniz.',
      ],
    },
  },
};
