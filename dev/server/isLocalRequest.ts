import type { IncomingMessage } from 'node:http';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * The dev server also listens on the LAN, for phones. The address check excludes other computers, the Host
 * check excludes DNS rebinding, and the Origin check excludes other pages in this computer's browser.
 */
export function isLocalRequest({ socket, headers: { host = '', origin } }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(host) &&
    (origin === undefined || origin === `http://${host}`)
  );
}
