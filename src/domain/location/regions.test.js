import { fitRegion } from './regions';

test('centres the region between the outermost positions', () => {
  const region = fitRegion([
    { lat: 50, lng: -4 },
    { lat: 52, lng: -2 },
  ]);

  expect(region).toMatchObject({ lat: 51, lng: -3 });
});

test('spans the antimeridian when that is shorter', () => {
  const region = fitRegion([
    { lat: -17, lng: 179 },
    { lat: -17, lng: -177 },
  ]);

  expect(region.lng).toBe(-179);
  expect(region.lngDelta).toBeLessThan(10);
});
