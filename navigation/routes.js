export const ROUTES = {
  signIn: 'SignIn',
  main: 'Main',
  home: 'Home',
  photo: 'Photo',
  fabric: 'Fabric',
  style: 'Style',
  review: 'Review',
  result: 'Result',
  viewer: 'Viewer',
  history: 'History',
  store: 'Store'
};
