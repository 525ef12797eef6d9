import { createServer, type Server } from 'node:http';

const USUAL_PORT = 8790;

const PLACES = [
  ['1600 Pennsylvania Avenue NW, Washington', 38.8977, -77.0365, 'address'],
  ['200 East Colfax Avenue, Denver', 39.7393, -104.9848, 'address'],
  ['Pike Place Market, 85 Pike Street, Seattle', 47.6094, -122.3417, 'business'],
  ['The Stanley Hotel, 333 Wonderview Avenue, Estes Park', 40.3829, -105.5193, 'business'],
] as const;

/** The fixed records that hold every word of the query. The query "fail" is refused. */
function replyTo(query: string): { status: number; json: unknown } {
  if (query === 'fail') return { status: 503, json: { error: 'The stand-in was asked to fail.' } };
  const words = query.toLowerCase().split(/[\s,]+/);
  const features = PLACES.filter(([label]) =>
    words.every((word) => label.toLowerCase().includes(word)),
  ).map(([label, lat, lon, category]) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { label, category },
  }));
  return { status: 200, json: { type: 'FeatureCollection', features } };
}

/** A stand-in for the online search endpoint, on loopback only. Port 0 takes any free one. */
export function servePlaces(port: number): Promise<{ url: string; server: Server }> {
  const server = createServer((request, response) => {
    const query = new URLSearchParams(request.url?.replace(/^[^?]*/, '')).get('q') ?? '';
    const { status, json } = replyTo(query);
    response.writeHead(status, {
      'Content-Type': 'application/geo+json',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(JSON.stringify(json));
  });
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, '127.0.0.1', () => {
      const { port: taken } = server.address() as { port: number };
      resolve({ url: `http://127.0.0.1:${taken}/search`, server });
    });
  });
}

if (require.main === module) {
  servePlaces(Number(process.env.PORT || USUAL_PORT)).then(
    ({ url }) => console.log(`In another terminal, run: EXPO_PUBLIC_PLACES_URL=${url} npm start`),
    (error: Error) => {
      console.error(`${error.message}. Set PORT to use another port.`);
      process.exitCode = 1;
    },
  );
}
