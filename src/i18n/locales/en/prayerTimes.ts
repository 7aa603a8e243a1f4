import type * as tr from '../tr/prayerTimes';

export const prayerTimes: typeof tr.prayerTimes = {
  names: {
    imsak: 'Imsak',
    sunrise: 'Sunrise',
    noon: 'Noon',
    afternoon: 'Afternoon',
    evening: 'Evening',
    night: 'Night',
  },
  until: {
    imsak: 'Until imsak',
    sunrise: 'Until sunrise',
    noon: 'Until noon',
    afternoon: 'Until afternoon',
    evening: 'Until evening',
    night: 'Until night',
    iftar: 'Until iftar',
  },
  current: 'Now',
  today: 'Today',
  tomorrow: 'Tomorrow',
  changeCity: '{{date}}, {{city}}, change city',
  noCityTitle: 'Choose your city',
  noCityMessage: 'See your city’s prayer times, calculated by Diyanet’s method.',
  chooseCity: 'Choose a city',
  useMyLocation: 'Use my location',
  locationNote: 'Your location is not stored; only the nearest city is saved.',
  unavailableOffline: 'Times unavailable offline',
  unavailableMessage:
    'Today’s times are not saved on your phone. Connect to the internet and try again.',
  cityPicker: {
    title: 'Choose a city',
    search: 'Search for a city or district',
    provinces: 'Provinces',
    currentCity: 'Current city',
    searchUnavailable: 'Districts and cities abroad need an internet connection.',
    credit: 'Cities abroad: GeoNames, CC BY 4.0',
  },
  table: {
    title: 'Monthly times',
    day: 'Day',
    headings: {
      imsak: 'Imsak',
      sunrise: 'Sunrise',
      noon: 'Noon',
      afternoon: 'Aftn.',
      evening: 'Eve.',
      night: 'Night',
    },
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  ramadan: {
    iftar: 'Iftar',
    day: 'Day {{day}} of Ramadan',
    imsakiye: 'Ramadan timetable',
    openImsakiye: 'Timetable',
    dayNumber: 'Day {{day}}',
    rowLabel: 'Day {{day}}, {{date}}, imsak {{imsak}}, iftar {{iftar}}. Share card',
    hint: 'Tap a day to share its card.',
    shareCard: 'Share card',
    greeting: 'Ramadan Mubarak',
  },
};

export const prayerTimesErrors: typeof tr.prayerTimesErrors = {
  locationDenied: 'We could not find your city without location permission. Choose it below.',
  locationOff: 'We could not find your city because your phone’s location is off. Choose it below.',
  locationUnavailable: 'Your location is not available right now. Choose your city below.',
  noNearbyCity: 'None of our cities is near you. Choose your city below.',
  shareCardFailed: 'The card could not be shared. Please try again.',
};
