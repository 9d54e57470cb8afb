export const SAMPLE_ROOMS = [
  { id: 'livingRoom', asset: require('../assets/sample-rooms/living-room.jpg') },
  { id: 'bedroom', asset: require('../assets/sample-rooms/bedroom.jpg') },
  { id: 'diningRoom', asset: require('../assets/sample-rooms/dining-room.jpg') }
];

/** A finished preview of a sample room, shown until the user has one of their own. */
export const SAMPLE_PREVIEW = { asset: require('../assets/sample-rooms/home-preview.jpg') };
