<h1>Kamış</h1>
<p>
  Dere boyunda bir sazdım,<br />Rüzgâr esti, eğildim ben.<br />Kesildim de neler yazdım,<br />Eski
  kamış değildim ben.
</p>
<p>
  Bıçak değdi, dilim oldu,<br />Ortasından yardı usta.<br />Yarığıma gece doldu,<br />Beni işe sardı
  usta.
</p>
<p>
  Yaza yaza kısalırım,<br />Uzar benden kalan satır.<br />Ben bir gün elden kalırım,<br />Yazım beni
  hatırlatır.
</p>
<!-- chapter -->
<h1>Kâğıt</h1>
<p>
  Bir gömlektim, eskimiştim,<br />Tokmak indi, suya döndüm.<br />Bitti artık ben demiştim,<br />Elekten
  bembeyaz indim.
</p>
<p>
  Çayda yattım, rengim geldi,<br />Taş altında parladım ben.<br />Kalem diye dengim geldi,<br />Onu
  hoş ağırladım ben.
</p>
<p>
  Ne söylerse saklıyorum,<br />Bir harfini eksiltmeden.<br />Okuyanı bekliyorum,<br />Yıllar var ki
  ses etmeden.
</p>
<!-- chapter -->
<h1>Çırağın defteri</h1>
<h2>Sabah</h2>
<p>
  Kepenk kalktı, ışık girdi,<br />Toz uyandı raflarında.<br />Usta bana bir iş verdi,<br />Gözüm
  kaldı harflerinde.
</p>
<p>
  Bir çizgiyi kırk kez çektim,<br />Kırkı da bir yana yattı.<br />Neredeyse küsecektim,<br />Usta
  çaya şeker kattı.
</p>
<h2>Akşam</h2>
<p>
  Gölge geldi tezgâha dek,<br />Hokkaların ağzı örtük.<br />Yarın yine çizilecek,<br />Bugünlük bu
  kadar gördük.
</p>
<p>
  Parmağımda kara leke,<br />Yıkasam da çıkmaz artık.<br />Çizgi çeke, çizgi çeke<br />Elim işten
  bıkmaz artık.
</p>
<!-- chapter -->
<h1>Ciltçi</h1>
<p>
  Yaprak yaprak gelir bana,<br />Bir kitap olur da gider.<br />İğnem bir o, bir bu yana,<br />Dağınığı
  bütün eder.
</p>
<p>
  Adım yazmaz hiçbir yerde,<br />Dikişim de görünmez hiç.<br />Kitap sağlam durur elde,<br />Bana
  yeter işte bu sevinç.
</p>
