import type * as tr from '../tr/sayings';

export const sayings: typeof tr.sayings = {
  title: 'Sayings',
  detailTitle: 'Saying',
  daily: 'Today’s saying',
  search: 'Search sayings',
  favourites: 'Favourites',
  author: 'Author',
  category: 'Category',
  all: 'All',
  showAll: 'All sayings',
  addFavourite: 'Add to favourites',
  removeFavourite: 'Remove from favourites',
  moreByAuthor: 'More by this author',
  moreInCategory: 'More in this category',
  emptyTitle: 'No sayings yet',
  emptyMessage: 'Sayings appear here once the foundation publishes them.',
  noFavouritesTitle: 'No favourites yet',
  noFavouritesMessage: 'Tap the heart beside a saying to keep it here.',
  noMatchesMessage: 'Try another word, or clear the filters.',
  notFoundTitle: 'Saying not found',
  notFoundMessage: 'This saying may have been withdrawn.',
};
