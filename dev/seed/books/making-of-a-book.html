<h1>Kâğıt</h1>
<p>
  Bir kitabı elimize aldığımızda önce ağırlığını duyarız. Kapağı açar, sayfayı çevirir, satırlara
  dalarız; o sayfanın nereden geldiğini pek düşünmeyiz. Oysa el yazması bir kitap, okurun önüne
  gelinceye kadar birçok ustanın tezgâhından geçerdi. Bu küçük kitap o yolu baştan sona, acele
  etmeden yürüyor.
</p>
<p>
  Yol kâğıtla başlar. Eski kâğıdın ham maddesi ağaç değil, bezdi. Yıpranmış keten ve pamuk kumaşlar
  toplanır, rengine göre ayrılır, küçük parçalara kesilip suda bekletilirdi. Yumuşayan parçalar
  tokmaklarla dövülür, lifler birbirinden çözülünce teknede süt gibi bulanık bir su kalırdı. Usta,
  ince elekli kalıbını bu suya daldırır, iki yana hafifçe sallayarak çıkarırdı. Su süzülür, elekte
  ıslak bir yaprak belirirdi.
</p>
<p>
  Yapraklar keçelerin arasına dizilip sıkılır, sonra gölgede kurutulurdu. Böyle bir kâğıdı ışığa
  tutarsanız eleğin izlerini ince çizgiler hâlinde görürsünüz. Kimi yapraklarda bir de imalathanenin
  işareti seçilir.<a epub:type="noteref" href="#n1">1</a> Tarihi yazılmamış bir kitabın yaşı çoğu
  zaman bu izlerden tahmin edilir.
</p>
<h2>Boya ve ahar</h2>
<p>
  Ham kâğıt yazıya hazır değildir: mürekkebi emer, çizgiyi dağıtır. Beyazı da gözü yorar. Bu yüzden
  kâğıt önce çay, soğan kabuğu ya da ceviz kabuğu kaynatılmış suya yatırılır; fildişinden açık
  kahveye uzanan yumuşak bir renk alır. Kuruyunca üzerine pişmiş nişasta, onun üzerine de şapla
  kestirilmiş yumurta akı sürülür. Bu ince tabakaya <em>ahar</em> denir.<a
    epub:type="noteref"
    href="#n2"
    >2</a
  >
</p>
<p>
  Aharlı kâğıtta mürekkep liflere işlemez, yüzeyde durur. Yazan kişi bir harfi beğenmezse nemli bir
  pamukla siler, yeniden yazar. Son iş mührelemektir: kâğıt düz bir tahtaya serilir, cilalı bir
  taşla bastıra bastıra parlatılır. Ardından bir dolaba kaldırılır ve aylarca dinlendirilir.
  Atölyede bugün yazılan kâğıt, geçen yılın emeğidir.
</p>
<p>
  Çırak ilk aylarını bu işlerle geçirir. Nişastayı topaklandırmadan pişirmeyi, süngeri hep aynı yöne
  çekmeyi, kuruyan yaprağı kıvrılmadan ağırlığın altına koymayı öğrenir. Eline kalem verildiğinde
  kâğıdın kıymetini çoktan biliyordur; bir köşesini bile boş yere harcamaz.
</p>
<aside epub:type="footnote" id="n1">
  <p>
    Bu işarete <em>filigran</em> denir. Eleğe dikilen ince bir tel, o yerde kâğıdın biraz daha ince
    kalmasına yol açar.
  </p>
</aside>
<aside epub:type="footnote" id="n2">
  <p>
    Ahar tarifi atölyeden atölyeye değişir. Terimler için kitabın sonundaki sözlüğe bakabilirsiniz.
  </p>
</aside>
<!-- chapter -->
<h1>Kalem</h1>
<p>
  Kamış, sulak yerlerde kendiliğinden yetişir; fakat her kamıştan kalem olmaz. Boğumlarının arası
  uzun, gövdesi düzgün, kabuğu sert olanlar seçilir. Kesildikten sonra uzun süre kurumaya bırakılır.
  İyi kurumuş bir kamış, taş zemine düştüğünde tok değil, ince ve temiz bir ses verir.
</p>
<p>
  Kalem açmak başlı başına bir derstir. Kamış sol avuca yatırılır, <em>kalemtıraş</em> denen uzun
  saplı bıçakla badem biçiminde yontulur. Ortaya çıkan dilin iki yanı, yazılacak yazının kalınlığına
  göre inceltilir. Sonra uç, boyuna doğru yarılır. Mürekkep bu yarıkta birikir ve kâğıda azar azar
  iner.
</p>
<p>
  En son uç, kemikten yapılmış küçük bir altlığa dayanır ve tek hamlede, eğik olarak kesilir.<a
    epub:type="noteref"
    href="#n3"
    >3</a
  >
  Harflerin bir yerde kalınlaşıp bir yerde incelmesi bu eğimden gelir. Kalem yazdıkça aşınır; uzun
  bir kitabı yazan kişi onu defalarca yeniden keser ve her seferinde aynı genişliği tutturmak
  zorundadır.
</p>
<h2>Noktayla ölçmek</h2>
<p>
  Yazının cetveli yine kalemin kendisidir. Uç kâğıda konup kendi genişliği kadar çekilince eşkenar
  dörtgen biçiminde bir nokta çıkar. Harflerin boyu, çanaklarının derinliği, aralarındaki boşluk hep
  bu noktayla ölçülür. Kalem kalınlaşınca nokta büyür, harf de onunla birlikte büyür; oran değişmez.
</p>
<p>
  Öğrenci, hocasının yazdığı satıra bakarak çalışır. Haftanın sonunda getirdiği sayfayı hoca kırmızı
  mürekkeple düzeltir, harflerin yanına noktalar dizerek nerede eksik, nerede fazla olduğunu
  gösterir. İlk alıştırmalar, masanın üzerindeki eşyayı saymak kadar sade olabilir:
</p>
<p lang="ar" dir="rtl">
  هذا قَلَمٌ، وهذه وَرَقَةٌ، وتلك مِحْبَرَةٌ. يَجْلِسُ الطالبُ قُرْبَ النافذةِ، ويَكْتُبُ السطرَ مَرَّةً بعدَ مَرَّةٍ.
</p>
<p>
  Yani: “Bu bir kalem, bu bir kâğıt, şu da bir hokka. Öğrenci pencerenin yanında oturuyor ve satırı
  tekrar tekrar yazıyor.” Cümledeki <span lang="ar" dir="rtl">قلم</span> kelimesi Türkçede de aynı
  anlamla yaşar.
</p>
<aside epub:type="footnote" id="n3">
  <p>
    Bu altlığın adı <em>makta</em>dır. Üzerindeki küçük yuva, kesim sırasında kalemin kaymasını
    önler.
  </p>
</aside>
<!-- chapter -->
<h1>Mürekkep</h1>
<p>
  Siyah mürekkebin aslı istir. Bir kandilde bezir yağı yakılır, alevin üzerine ters çevrilmiş bir
  kap tutulur. Kabın içinde biriken kadife gibi toz, bir tüyle toplanır. Bu toz suya karışmaz;
  yüzünde yüzer, dokunulunca dağılır. Onu suyla barıştıran, ağaçtan sızan bir zamktır.
</p>
<p>
  İs ile zamk taş havanda günlerce dövülür. Dövüldükçe taneler küçülür, karışım parlar. Sonra azar
  azar su katılır ve ince bir bezden süzülür. Zamkı fazla kaçan mürekkep kalemden akmaz; az olanı
  ise kuruyunca ele bulaşır. Doğru kıvamı hiçbir tarif tam olarak söylemez. Usta bir çizgi çeker,
  kurumasını bekler, parmağını üzerinde gezdirir ve karar verir.
</p>
<p>Yazı masasında şunlar bulunur:</p>
<ul>
  <li>Mürekkebin konduğu hokka</li>
  <li>Hokkanın içinde, fazla mürekkebi tutan bir tutam ham ipek</li>
  <li>Kalemler, kalemtıraş ve makta</li>
  <li>Kâğıdın altına konan yumuşak bir altlık</li>
</ul>
<p>
  Hokkadaki ipek küçük ama akıllıca bir buluştur. Kalem dibe vurup zedelenmez, gerektiği kadar
  mürekkep alır. Hokka devrilse bile içindeki dökülmez; haftalardır süren bir iş, bir dirsek
  darbesiyle ziyan olmaz.
</p>
<h2>Renkler</h2>
<p>
  Sayfada siyahın yanında en çok kırmızı görülür. Başlıklar, önemli kelimeler ve durak işaretleri
  kırmızıyla yazılır. Yazan kişi bunların yerini boş bırakarak ilerler, sayfa bitince kalem
  değiştirip geri döner. Kimi kitaplarda bu dönüş hiç gerçekleşmemiş, başlıkların yeri boş
  kalmıştır. O boşluklar bize işin hangi sırayla yapıldığını anlatır.
</p>
<table>
  <tr>
    <th>Renk</th>
    <th>Kullanıldığı yer</th>
  </tr>
  <tr>
    <td>Siyah</td>
    <td>Metin</td>
  </tr>
  <tr>
    <td>Kırmızı</td>
    <td>Başlıklar, işaretler</td>
  </tr>
  <tr>
    <td>Lacivert</td>
    <td>Süslemenin zemini</td>
  </tr>
  <tr>
    <td>Altın</td>
    <td>Çerçeve, süsleme</td>
  </tr>
</table>
<p>
  İs mürekkebi güneşte solmaz, kâğıdı da yakmaz. Yüzyıllar önce yazılmış bir sayfanın dün yazılmış
  gibi durması bundandır. Tek düşmanı nemdir: ıslak bir parmak, onca yıl dayanmış bir harfi bir anda
  silebilir.
</p>
<!-- chapter -->
<h1>Sayfa</h1>
<p>
  El yazması bir kitapta satırlar dümdüzdür, fakat altlarında çizgi görünmez. Bunun sırrı
  <em>mıstar</em> denen basit bir alettir: üzerine eşit aralıklarla ibrişim gerilmiş bir mukavva.
  Kâğıt bunun üstüne konur, parmakla hafifçe bastırılır. İpler kâğıtta belli belirsiz bir kabartı
  bırakır. Işık yandan vurunca yazan kişi bu izi görür; okuyan ise farkına bile varmaz.
</p>
<p>
  Sayfanın kenarları geniş bırakılır. Bu boşluk israf değildir. Okuyanın parmağı oraya basar, yazıya
  değmez. Ciltçi yıpranan kenarı keserken metne dokunmaz. Üstelik okur da oraya yazar: bilmediği bir
  kelimenin anlamını, başka bir nüshada gördüğü farkı, bazen o gün yağan karı not eder.
</p>
<blockquote>
  <p>
    Kenarı dolu bir kitap, çok misafir ağırlamış bir eve benzer. Herkes giderken küçük bir iz
    bırakmıştır.
  </p>
</blockquote>
<p>
  Yaprakların sırası karışmasın diye sayfanın alt köşesine, sonraki sayfanın ilk kelimesi yazılır.<a
    epub:type="noteref"
    href="#n4"
    >4</a
  >
  Ciltçi metni okumak zorunda kalmadan, yalnız bu kelimelere bakarak kitabı dizer. Bugün de bir
  yaprağın eksik olup olmadığı aynı yolla anlaşılır.
</p>
<h2>Karşılaştırma</h2>
<p>
  Elle çoğaltılan her metne yanlış karışır. Göz, aynı kelimeyle biten iki satırdan birini atlar;
  yorgun el bir kelimeyi iki kez yazar. Bu yüzden biten kitap aslıyla karşılaştırılır. İki kişi
  karşılıklı oturur; biri yüksek sesle okur, öteki parmağıyla takip eder. Atlanan söz kenara
  yazılır, yeri küçük bir işaretle gösterilir.
</p>
<p>
  Son sayfada satırlar gitgide kısalır ve bir üçgen oluşturur. Kitabı yazan, adını, bulunduğu şehri
  ve işi bitirdiği günü buraya kaydeder. Aylar süren bir emeğin içinde kendinden söz ettiği tek yer
  bu birkaç satırdır.
</p>
<aside epub:type="footnote" id="n4">
  <p>Bu kelimeye <em>reddade</em> ya da <em>çoban</em> denir.</p>
</aside>
<!-- chapter -->
<h1>Cilt</h1>
<p>
  Yazısı biten yapraklar ciltçiye deste hâlinde gelir. Ciltçi onları iç içe katlanmış formalar
  olarak sıralar, düzler ve ağırlık altında bekletir. Sonra her formayı ortasından, ince bir ipekle
  bir öncekine diker. Dikiş gevşek olursa kitap dağılır; sıkı olursa açılmaz.
</p>
<p>
  Sırtın iki ucuna renkli ipliklerle <em>şiraze</em> örülür. Dışarıdan bakan onu süs sanır; oysa
  formaları bir arada tutan odur. Düzeni bozulan bir iş için “şirazesi kaçtı” denmesi buradan gelir.
</p>
<p>
  Kapaklar, üst üste yapıştırılmış kâğıtlardan yapılır ve inceltilmiş deriyle kaplanır. Ortaya
  kalıpla oval bir bezeme basılır. Alt kapağın ucuna eklenen üçgen kanat, kitabın ön yüzünü tozdan
  korur; sayfaların arasına konunca da okurun kaldığı yeri gösterir.<a
    epub:type="noteref"
    href="#n5"
    >5</a
  >
</p>
<ol>
  <li>Formalar sıralanır ve dikilir.</li>
  <li>Sırt bezle sağlamlaştırılır.</li>
  <li>Kenarlar kesilir, şiraze örülür.</li>
  <li>Kapak hazırlanır ve kitaba takılır.</li>
</ol>
<p>
  İyi bir cilt kendini göstermeye çalışmaz. Kitap elde rahat durur, istenen yerden açılır,
  kapatılınca da kendiliğinden toparlanır. Ciltçinin ustalığı en çok, yıllar sonra hiçbir şeyin
  olmamasından anlaşılır: ne bir yaprak düşmüştür ne de kapak eğilmiştir.
  <a href="c1.xhtml">İlk bölümde</a> anlattığımız kâğıt, artık evine yerleşmiştir.
</p>
<aside epub:type="footnote" id="n5">
  <p>Ortadaki bezemenin adı <em>şemse</em>, üçgen kanadın adı <em>miklep</em>tir.</p>
</aside>
<!-- chapter -->
<h1>Rahle ve raf</h1>
<p>
  Böyle ciltlenmiş bir kitap, masaya dümdüz yatırılmayı sevmez. Sırtı zorlanır, dikişleri gerilir.
  Rahle, kitabı tam gerektiği kadar açık tutar. Açılır kapanır rahlelerin en güzelleri tek bir
  tahtadan, çivi ve menteşe kullanılmadan yapılır: iki kanat, birbirine geçen dişleriyle aynı
  parçanın içinden oyulur.
</p>
<figure>
  <img src="book-stand.svg" alt="Üzerinde açık bir kitap duran rahle" />
  <figcaption>Rahle, kitabı sırtını zorlamadan açık tutar.</figcaption>
</figure>
<p>
  Eski kütüphanelerde kitaplar rafa dik değil, yatık konurdu. Adları da sırtlarına değil,
  yaprakların alt kenarına yazılırdı. Kitap odası çoğu zaman yerden yüksekte yapılır, karşılıklı
  pencerelerle havalandırılırdı. Çünkü rutubet, yangın kadar hızlı olmasa da onun kadar kararlı bir
  düşmandır.
</p>
<p>
  Sabah kapı açılınca önce pencereler aralanır, rafların tozu alınırdı. Okur istediği kitabın adını
  söyler, görevli deftere bakıp kitabı getirirdi. IŞIK hangi pencereden geliyorsa rahle o yana
  çekilirdi. İkindiye doğru gölgeler uzar, kitaplar birer birer yerine dönerdi.
</p>
<p>
  Bugün aynı satırları bir ekrandan okuyoruz. Kâğıdın rengini tek dokunuşla değiştiriyor, harfleri
  büyütüyor, kaldığımız yeri hatırlamayı cihaza bırakıyoruz. Yine de sayfa, kenar boşluğu, yer imi
  gibi bütün bu kelimeler o eski tezgâhlardan geliyor.
</p>
<p>
  Kâğıt sudan, kalem sazdan,<br />Mürekkebi bir tutam is.<br />Çok iş çıkar böyle azdan;<br />Sayfa
  temiz, satır temiz.
</p>
<!-- chapter -->
<h1>Küçük sözlük</h1>
<dl>
  <dt><strong>Ahar</strong></dt>
  <dd>Kâğıda sürülen koruyucu tabaka. Bkz. <a href="c1.xhtml">Kâğıt</a>.</dd>
  <dt><strong>Forma</strong></dt>
  <dd>İç içe katlanmış birkaç yapraktan oluşan deste.</dd>
  <dt><strong>Hokka</strong></dt>
  <dd>Mürekkep kabı. Bkz. <a href="c3.xhtml">Mürekkep</a>.</dd>
  <dt><strong>Makta</strong></dt>
  <dd>Kalemin ucunun üzerinde kesildiği altlık. Bkz. <a href="c2.xhtml">Kalem</a>.</dd>
  <dt><strong>Mıstar</strong></dt>
  <dd>Kâğıtta satır izi bırakan ipli mukavva. Bkz. <a href="c4.xhtml">Sayfa</a>.</dd>
  <dt><strong>Mühre</strong></dt>
  <dd>Kâğıdı parlatmaya yarayan taş ya da cam.</dd>
  <dt><strong>Nüsha</strong></dt>
  <dd>Bir eserin elle yazılmış kopyalarından her biri.</dd>
  <dt><strong>Şiraze</strong></dt>
  <dd>Formaları sırtın iki ucundan bağlayan örgü. Bkz. <a href="c5.xhtml">Cilt</a>.</dd>
</dl>
