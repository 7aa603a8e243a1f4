/** A change here needs a new `CONTRACT_VERSION`. */
export const orderContract = {
  titles: {
    information: 'Ön bilgilendirme formu',
    agreement: 'Mesafeli satış sözleşmesi',
    summary: 'Sipariş özeti',
  },
  sections: {
    seller: {
      heading: 'Satıcı',
      text: '{{seller.name}}\nMERSİS / vergi no: {{seller.registrationNumber}}\n{{seller.address}}\n{{seller.phone}}\n{{seller.email}}',
    },
    buyer: { heading: 'Alıcı ve teslimat adresi' },
    goods: {
      heading: 'Ürün',
      text: '{{bookTitle}}, {{bookAuthor}} (basılı kitap)\n{{quantity}} adet × {{price}}',
    },
    total: {
      heading: 'Toplam tutar',
      text: '{{total}} (KDV ve kargo dâhil). Başka ücret alınmaz.',
    },
    payment: {
      heading: 'Ödeme',
      text: 'Ödeme siparişten sonra, uygulama dışında yapılır.\n{{seller.paymentInstructions}}',
    },
    delivery: {
      heading: 'Teslimat',
      text: 'Yalnızca Türkiye içindeki adreslere, kargoyla teslim edilir. Teslim süresi sipariş tarihinden itibaren en çok 30 gündür.',
    },
    withdrawal: {
      heading: 'Cayma hakkı',
      text: 'Teslimden önce ya da teslimden itibaren 14 gün içinde, gerekçe göstermeden ve ceza ödemeden cayabilirsiniz. Bunun için siparişinizin sayfasından cayma bildirimi göndermeniz ya da şu adreslerden birine yazmanız yeterlidir:\n{{seller.email}}\n{{seller.address}}',
    },
    returns: {
      heading: 'İade',
      text: 'Kitabı teslim aldıysanız, bildiriminizden itibaren 14 gün içinde satıcının adresine geri gönderirsiniz. İade taşıyıcısı: {{seller.returnCarrier}}. Bu taşıyıcıyla yapılan iade ücretsizdir. Ödediğiniz tutarın tamamı, bildiriminizin ulaşmasından itibaren 14 gün içinde geri ödenir.',
    },
    withdrawalException: {
      heading: 'Cayma hakkının kullanılamadığı durum',
      text: 'Teslimden sonra koruyucu ambalajı açılmış kitaplarda cayma hakkı kullanılamaz.',
    },
    disputes: {
      heading: 'Şikâyet ve uyuşmazlık',
      text: 'Şikâyetlerinizi satıcıya iletebilirsiniz. Uyuşmazlık hâlinde, yürürlükteki parasal sınırlara göre, yerleşim yerinizdeki ya da işlemin yapıldığı yerdeki tüketici hakem heyetine veya tüketici mahkemesine başvurabilirsiniz.',
    },
    parties: {
      heading: '1. Taraflar',
      text: 'Bu sözleşme, {{seller.name}} (satıcı) ile ön bilgilendirme formunda bilgileri yazılı alıcı arasındadır. Form, sözleşmenin ayrılmaz parçasıdır.',
    },
    subject: {
      heading: '2. Konu',
      text: 'Sözleşmenin konusu, {{quantity}} adet “{{bookTitle}}” kitabının KDV ve kargo dâhil {{total}} bedelle satışı ve teslimidir. Tüketicinin Korunması Hakkında Kanun ile Mesafeli Sözleşmeler Yönetmeliği uygulanır.',
    },
    sellerDuties: {
      heading: '3. Satıcının yükümlülükleri',
      text: 'Satıcı kitabı sağlam ve eksiksiz olarak, en geç 30 gün içinde teslim eder; teslime kadar oluşan kayıp ve hasardan sorumludur. Bu süre aşılırsa alıcı sözleşmeyi feshedebilir. Fesih, iptal ya da cayma hâlinde ödenen tutar 14 gün içinde geri ödenir.',
    },
    buyerDuties: {
      heading: '4. Alıcının hak ve yükümlülükleri',
      text: 'Alıcı bedeli formda belirtilen yolla öder; ödenmeyen siparişi satıcı iptal edebilir. Alıcı, formdaki koşullarla cayma hakkını kullanabilir; tüketici hakem heyetine veya tüketici mahkemesine başvurabilir.',
    },
    formation: {
      heading: '5. Yürürlük',
      text: 'Sözleşme, alıcı bu metni onaylayıp siparişi verdiğinde kurulur. Onaylanan metin siparişle birlikte saklanır ve alıcıya e-postayla gönderilir.',
    },
    withdrawalSummary: {
      heading: 'Cayma hakkı',
      text: 'Teslimden önce ya da teslimden itibaren 14 gün içinde, uygulamadan veya satıcıya yazarak gerekçesiz cayabilirsiniz. {{seller.returnCarrier}} ile iade ücretsizdir. Koruyucu ambalajı açılmış kitapta cayma hakkı kullanılamaz.',
    },
  },
  acceptance: 'Ön bilgilendirme formunu ve mesafeli satış sözleşmesini okudum, kabul ediyorum.',
};
