const { serve } = require('../support/serve');

module.exports = async () => {
  process.env.WEB_URL = await serve('web');
  process.env.DEMO_URL = await serve('demo');
};
