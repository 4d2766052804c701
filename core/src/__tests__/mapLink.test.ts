import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDistanceMeters } from '../geo';
import { extractMapLink, parseMapLink } from '../mapLink';

const GYM = { lat: 48.85, lon: 2.35 };

const FIXTURE_ROWS = readFileSync(new URL('fixtures/map-links.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(line => line.split('\t'))
  .map(([url, lat, lon, why]) => ({
    url,
    why,
    expected: lat ? { lat: Number(lat), lon: Number(lon) } : null,
  }));

// Any other position in a template is a viewport or an origin, which must not be chosen.
const LINK_TEMPLATES = [
  'https://www.google.com/maps/place/Gym/@1.5,2.5,14z/data=!4m13!1m7!3m6!8m2!3d3.5!4d4.5!3m4!8m2!3dLAT!4dLON',
  'https://www.google.co.uk/maps/place/12,+14+High+St/@LAT,LON,17z',
  'https://www.google.com/maps/@LAT,LON,3a,75y,90t/data=!3m6!1e1',
  'https://www.google.com/maps/dir/Home/Gym/@1.5,2.5,12z/data=!4m14!4m13!1m5!1m1!1s0x1:0x2!2m2!1d3.5!2d4.5!1m5!1m1!1s0x3:0x4!2m2!1dLON!2dLAT!3e2',
  'https://www.google.com/maps/dir/Home/Gym/data=!4m14!4m13!1m5!1m4!1s0x1:0x2!8m2!3d3.5!4d4.5!1m5!1m4!1s0x3:0x4!8m2!3dLAT!4dLON!3e0',
  "https://www.google.com/maps/dir//'LAT,LON'/@1.5,2.5,12z",
  'https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=LAT%2CLON',
  'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=LAT,LON',
  'https://www.google.com/maps/embed?pb=!1m18!1m12!1m3!1d2624.9!2dLON!3dLAT!2m3!1f0',
  'https://maps.google.com/maps?q=loc:LAT+LON',
  'https://maps.google.com/maps?q=Gym@LAT,LON',
  'https://maps.google.com/maps?q=LAT,LON+(Open:+9h)&ll=1.5,2.5',
  'https://maps.google.com/maps?saddr=1.5,2.5&daddr=3.5,4.5+to:LAT,LON',
  'https://www.google.com/url?q=https%3A%2F%2Fmaps.apple.com%2F%3Fll%3DLAT%252CLON',
  'https://maps.app.goo.gl/?link=https://www.google.com/maps/@LAT,LON,15z',
  'https://maps.apple.com/?address=1%20Rue%20Haute&auid=12&ll=LAT,LON&lsp=9902&q=100%',
  'https://maps.apple.com/directions?source=1.5,2.5&destination=LAT,LON',
  'https://maps.apple.com/frame?center=LAT,LON&span=0.01,0.02',
  'https://www.openstreetmap.org/directions?route=1.5%2C2.5%3BLAT%2CLON#map=9/3.5/4.5',
  'https://www.openstreetmap.org/export/embed.html?bbox=1.5,2.5,3.5,4.5&amp;marker=LAT,LON',
  'https://www.openstreetmap.org/node/42#map=19/LAT/LON&layers=N',
  'https://osmand.net/map?pin=LAT,LON#15/1.5/2.5',
  'https://osmand.net/map?start=1.5,2.5&finish=LAT,LON#9/3.5/4.5',
  'geo:LAT,LON,35;u=10',
  'GEO:1.5,2.5?q=LAT,LON(Gym)',
  'https://www.waze.com/live-map/directions?from=ll.1.5,2.5&to=ll.LAT%2CLON',
  'https://www.bing.com/maps?cp=1.5~2.5&sp=point.LAT_LON_Gym',
  'https://www.bing.com/maps?rtp=pos.1.5_2.5~pos.LAT_LON_Gym',
  'https://share.here.com/r/1.5,2.5,Home/LAT,LON,Gym',
  'https://wego.here.com/directions/walk/Home:1.5,2.5/Gym:LAT,LON?map=3.5,4.5,12',
  'https://wego.here.com/?map=LAT,LON,15,normal',
  'https://yandex.ru/maps/?ll=1.5,2.5&pt=LON,LAT,pm2rdm',
  'https://yandex.com/maps/?ll=1.5,2.5&whatshere%5Bpoint%5D=LON%2CLAT',
  'https://yandex.com/maps/?rtext=1.5,2.5~LAT,LON',
  'https://mapy.cz/zakladni?source=coor&id=LON%2CLAT&x=1.5&y=2.5',
  'https://www.geoportail.gouv.fr/carte?c=LON,LAT&z=17',
  'https://2gis.ru/geo/LON,LAT?m=1.5,2.5/16',
  'https://maps.urbi.ae/dubai/geo/LON%2CLAT',
];

const positionArbitrary = fc
  .record({
    lat: fc.integer({ min: -9_000_000, max: 9_000_000 }).map(value => value / 1e5),
    lon: fc.integer({ min: -18_000_000, max: 18_000_000 }).map(value => value / 1e5),
  })
  .filter(({ lat, lon }) => lat !== 0 || lon !== 0);

function fillTemplate(template: string, { lat, lon }: typeof GYM): string {
  return template.replace('LAT', lat.toFixed(5)).replace('LON', lon.toFixed(5));
}

test.each(FIXTURE_ROWS)('fixture: $why', ({ url, expected }) => {
  expect(parseMapLink(url)).toEqual(expected);
});

test.each(LINK_TEMPLATES)('reads any position from %s', template => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      expect(parseMapLink(fillTemplate(template, position))).toEqual(position);
    }),
  );
});

test.each([
  [
    "https://www.google.com/maps/place/48%C2%B051'00.0%22N+2%C2%B021'00.0%22W/@1.5,2.5,17z",
    48.85,
    -2.35,
  ],
  ['https://plus.codes/8FW4V75V+8Q', 48.85831, 2.29444],
  ['https://waze.com/ul/hu4pruydqq', 57.64911, 10.40744],
  ['https://www.waze.com/live-map?h=u4pruydqq', 57.64911, 10.40744],
  [`https://share.here.com/p/s-${btoa('id=;lat=48.85;lon=-2.35;n=Gym')}`, 48.85, -2.35],
  [`https://share.here.com/p/e-${btoa('{"latitude":48.85,"longitude":2.35}')}`, 48.85, 2.35],
  ['https://osm.org/go/0EEQjEEb?m=', 51.5111, 0.0546],
  ['https://omaps.app/B4srhdHVVt/Gym', 64.5234, 12.1234],
])('decodes %s', (url, lat, lon) => {
  expect(computeDistanceMeters(parseMapLink(url)!, { lat, lon })).toBeLessThan(50);
});

test.each([
  'Ma salle https://maps.apple.com/?ll=48.85,2.35 !',
  'Ici (https://maps.apple.com/?ll=48.85,2.35).',
  '«https://maps.apple.com/?ll=48.85,2.35»',
  'Salle\nhttps://gym.example\nhttps://maps.apple.com/?ll=48.85,2.35',
  'geo:0,0?q=48.85, 2.35',
])('finds the link in %j', text => {
  expect(parseMapLink(text)).toEqual(GYM);
});

test.each([
  '48.85,2.35',
  'ftp://maps.example/?ll=48.85,2.35',
  'geo:0,0?q=12+rue+Haute',
  'https://maps.apple.com/?saddr=48.85,2.35&daddr=Nantes',
  'https://maps.apple.com/?q=12,14+rue+Haute',
  'https://maps.apple.com/?q=12+14,+rue+Haute',
  'https://maps.apple.com/?ll=48.85,200.5',
  'https://www.google.com/maps/dir/48.85,2.35/Nantes/@48.1,0.4,8z',
  'https://www.google.com/maps/dir/Home/Gym/data=!1m5!1m1!1s0x1:0x2!2m2!1d2.35!2d48.85!1m2!1m1!1s0x3:0x4',
  'https://mapy.com/en/turisticka?planovani-trasy&rc=9abc&x=2.35&y=48.85',
  'https://maps.example/directions?q=Home%7CGym#15/48.85/2.35',
  'https://share.here.com/p/s-abcde',
  'https://www.openstreetmap.org/?mlat=48.85',
  'https://shop.example/?q=12,50',
])('finds no position in %s', text => {
  expect(parseMapLink(text)).toBeNull();
});

test('extracts a link that has no coordinates', () => {
  expect(extractMapLink('Ma salle : https://maps.app.goo.gl/AbC123.')).toBe(
    'https://maps.app.goo.gl/AbC123',
  );
});

test('gives null or a position in range for any damaged link', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LINK_TEMPLATES),
      fc.nat(120),
      fc.string(),
      (template, index, noise) => {
        const url = fillTemplate(template, GYM);
        const { lat, lon } = parseMapLink(url.slice(0, index) + noise + url.slice(index)) ?? GYM;
        expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
      },
    ),
    { numRuns: 2000 },
  );
});
