<h1>The shelf</h1>
<p>
  A small library needs less equipment than people expect. It needs a dry room, shelves that do not
  sag, and someone who walks past them every week and notices things. Most of what follows is a list
  of things to notice.
</p>
<p>
  Begin with the wall. An outside wall is colder than the room, and damp gathers where the air is
  cold and still. Leave a hand’s breadth between the bookcase and the plaster, and keep the lowest
  shelf well above the floor. If a pipe ever bursts, those few inches will be the best decision you
  have made.
</p>
<p>
  Books should stand upright and support one another, neither leaning nor wedged. A leaning book
  slowly takes the shape of its posture, and a wedged one is torn by the first reader who wants it.
  Very large volumes are better laid flat, no more than three to a pile.<sup
    ><a id="r1" href="c4.xhtml#n1">1</a></sup
  >
</p>
<h2>Light</h2>
<p>
  Readers love a sunny room, and books do not. Red cloth fades first, then purple and green, until a
  whole row has spines of the same tired brown. The damage cannot be undone. Put the chairs by the
  window and the shelves away from it, and both parties will be content.
</p>
<h2>Dust</h2>
<p>
  Hold the book firmly closed and brush along the top edge, away from the spine. Work from the
  highest shelf to the lowest. Dusting is dull, but it is the only time that every book is picked
  up, and so it is when loose pages, insects and long-lost bookmarks are found.
</p>
<!-- chapter -->
<h1>The hand</h1>
<p>
  Never pull a book out by the top of its spine. Push its neighbours back a little, take it by the
  middle, and draw it towards you. This one habit prevents more repairs than any other.
</p>
<p>
  Clean, dry hands are better than gloves, which make the fingers clumsy.<sup
    ><a id="r2" href="c4.xhtml#n2">2</a></sup
  >
  Open an old book only as far as it wishes to go, and support the covers with a cushion or a stand.
  Turn each leaf from its upper corner, and let it fall by its own weight.
</p>
<p>
  Mark your place with a slip of plain paper. Metal clips rust, flowers stain, and a folded corner
  breaks off in the end. A librarian who has worked for a few years can tell you of stranger things
  found between pages: tram tickets, seed packets, a flattened pair of spectacles.
</p>
<blockquote>
  <p>
    A slip of paper, thin and plain,<br />Will bring you to your page again,<br />And when you reach
    the final line<br />It leaves no mark on leaf or spine.
  </p>
</blockquote>
<!-- chapter -->
<h1>The mending table</h1>
<p>
  The first rule of mending is to do nothing that cannot be undone. Household tape breaks this rule
  completely. Within ten years its film falls away and its glue remains, as a brown stripe that no
  one can remove.
</p>
<p>
  For a torn leaf, use a strip of thin, long-fibred paper and a little starch paste. Tear the strip
  rather than cutting it, so that its edges are soft. Lay it over the tear, cover it with blotting
  paper and a light weight, and leave it overnight.
</p>
<p>
  A wet book cannot wait. Stand it on end in moving air with its pages fanned, and turn it over
  every few hours. When it is nearly dry, close it and press it under a board. If many books are wet
  at once, wrap and freeze those that you cannot attend to.<sup
    ><a id="r3" href="c4.xhtml#n3">3</a></sup
  >
</p>
<p>
  When a book is rare, or you are unsure, tie it with cotton tape, put it in a box, and ask a
  conservator. A box is a perfectly respectable repair. It keeps all the parts together until
  someone comes who knows more than you do. Then return to <a href="c1.xhtml">the shelf</a>, and go
  on noticing.
</p>
<!-- chapter -->
<h1>Notes</h1>
<p id="n1">
  <a href="c1.xhtml#r1">1</a> With more, the reader who wants the lowest will drag it out from under
  the rest.
</p>
<p id="n2">
  <a href="c2.xhtml#r2">2</a> Photographs are the exception, since a fingerprint marks them for
  good.
</p>
<p id="n3">
  <a href="c3.xhtml#r3">3</a> Freezing does not dry a book, but it stops mould and buys time.
</p>
