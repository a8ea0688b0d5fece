import { parsePastedPosition } from './pastedPositions';

test.each([
  '51.45, -2.5975',
  '51.45,-2.5975',
  ' (51.45, −2.5975)\n',
  '51.45\t-2.5975',
  '51,45, -2,5975',
  '51,45; -2,5975',
  '51.45° N, 2.5975° W',
  'n51.45 w2.5975',
  '51°27\'00.0"N 2°35\'51.0"W',
  'N 51° 27.000′ W 2° 35.850′',
  'geo:51.45,-2.5975?z=17',
  'geo:0,0?q=51.45,-2.5975(Quayside)',
  'https://www.google.com/maps/@51.45,-2.5975,17z',
  'https://www.google.com/maps/search/?api=1&query=51.45%2C-2.5975',
  'https://www.google.com/maps/place/Quayside/@51.4,-2.7,12z/data=!8m2!3d51.45!4d-2.5975',
  'Marked location\nhttps://maps.apple.com/?ll=51.45,-2.5975&q=Marked%20Location',
  'https://maps.apple.com/place?coordinate=51.45,-2.5975',
  'https://www.openstreetmap.org/?mlat=51.45&mlon=-2.5975#map=12/51.4/-2.7',
  'https://www.bing.com/maps?cp=51.45%7E-2.5975',
])('reads the position in %j', text => {
  expect(parsePastedPosition(text)).toEqual({ lat: 51.45, lng: -2.5975 });
});

test.each([
  '',
  '51.45',
  '51,45',
  '14 Harbour Way',
  '151.2, -33.8',
  '2.5975° W, 51.45° N',
  '51.45 N, -2.5975 W',
  "51°61'N 2°35'W",
  '0.0, 0.0',
  'https://maps.app.goo.gl/a1B2c3D4',
  'https://www.google.com/maps/dir/Bath/Bristol/@51.41,-2.47,11z',
])('finds no position in %j', text => {
  expect(parsePastedPosition(text)).toBeNull();
});
