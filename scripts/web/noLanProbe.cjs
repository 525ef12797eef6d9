// Preloaded into `expo export`, which otherwise opens a socket to a public address to learn the
// LAN address that only a development server needs.
const loopback = { iname: null, address: '127.0.0.1', gateway: null, internal: true };

Object.assign(require('lan-network'), {
  lanNetwork: async () => loopback,
  lanNetworkSync: () => loopback,
});
