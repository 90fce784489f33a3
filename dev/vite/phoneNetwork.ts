import type { ServerResponse } from 'node:http';
import type { Connect, Plugin } from 'vite';
import { forward } from './forward';

interface Link {
  offline: boolean;
  failUploads: boolean;
  inFlight: Set<ServerResponse>;
}

/**
 * Serves the API to each phone at `/phones/<name>/api`, since the server allows
 * no other origin. `/phones/<name>/link` sets how that phone's network fails.
 */
export function phoneNetwork(apiUrl: () => string): Plugin {
  const links = new Map<string, Link>();

  function linkOf(phone: string): Link {
    const link = links.get(phone) ?? {
      offline: false,
      failUploads: false,
      inFlight: new Set(),
    };
    links.set(phone, link);
    return link;
  }

  const route: Connect.NextHandleFunction = (call, reply, next) => {
    const [, phone, kind, rest = ''] =
      call.url?.match(/^\/phones\/([\w-]+)\/(api|link)([/?].*)$/) ?? [];
    if (!phone) {
      return next();
    }
    const link = linkOf(phone);
    if (kind === 'link') {
      const query = new URLSearchParams(rest);
      link.offline = query.get('offline') === 'true';
      link.failUploads = query.get('failUploads') === 'true';
      if (link.offline) {
        link.inFlight.forEach(open => open.destroy());
      }
      return reply.writeHead(204).end();
    }
    const isUpload = call.method === 'POST' && rest.startsWith('/media');
    if (link.offline || (link.failUploads && isUpload)) {
      return reply.destroy();
    }
    link.inFlight.add(reply);
    reply.on('close', () => link.inFlight.delete(reply));
    forward(call, reply, apiUrl() + rest);
  };

  return {
    name: 'phone-network',
    configureServer: server => void server.middlewares.use(route),
    configurePreviewServer: server => void server.middlewares.use(route),
  };
}
