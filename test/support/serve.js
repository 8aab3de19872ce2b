const { createServer } = require('node:http');

const handler = require('serve-handler');

/** Serves one of the builds in dist/ on a free loopback port. */
exports.serve = async (build) => {
  const server = createServer((request, response) => handler(request, response, { public: `dist/${build}` }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  server.unref();
  return `http://127.0.0.1:${server.address().port}/`;
};
