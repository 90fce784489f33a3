const devServer = 'http://127.0.0.1:3000';

/** Reads the API's address from the environment of whatever builds the bundle. */
module.exports = function apiUrl({ release }) {
  const setting = process.env.CHULGO_API_URL || devServer;
  const protocols = release ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `Set CHULGO_API_URL to the API's address, such as https://api.example.com.` +
        (release ? ' A release needs HTTPS.' : ''),
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
};
