/** A typographic cover stands for a printed one, so it is the same in light and dark. */
export const coverColors = {
  backgrounds: ['#064E3B', '#5B4A23', '#33454F', '#6A3428', '#3F4A2B', '#4A3550'],
  edge: 'rgba(0, 0, 0, 0.12)',
  text: '#FAF3DC',
};
