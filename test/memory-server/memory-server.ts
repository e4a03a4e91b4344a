import { errorReplySchema } from '@chamberline/contract/errors';
import { AxiosError, type InternalAxiosRequestConfig as Request } from 'axios';
import { API_ROUTES, API_URL, SIGN_IN_ROUTES } from './routes';

const ROUTES = { ...API_ROUTES, ...SIGN_IN_ROUTES };

interface Behaviour {
  /** Replaces the fixed reply, and is checked against the contract too. */
  body?: unknown;
  delayMs?: number;
  isUnreachable?: boolean;
  refusal?: { status: number; body: unknown };
}

export function refuseWith(status: number, code: string): Behaviour {
  return { refusal: { status, body: errorReplySchema.parse({ error: { code, message: code } }) } };
}

function findRouteName({ method, url }: Request) {
  const requestLine = `${method.toUpperCase()} ${url.replace(API_URL, '')}`;
  return Object.keys(ROUTES).find((name) =>
    new RegExp(`^${name.replace('{id}', '[^/]+')}$`).test(requestLine),
  );
}

/** Answers the app's routes with fixed records. It holds none of the real server's logic. */
export function createMemoryServer() {
  const requests: Request[] = [];
  const behaviours = new Map<string, (request: Request) => Behaviour>();

  /** An axios adapter. */
  async function handleRequest(request: Request) {
    requests.push(request);
    const routeName = findRouteName(request);
    const [schema, fixedBody] = ROUTES[routeName];
    const {
      body = fixedBody,
      delayMs = 0,
      isUnreachable,
      refusal,
    } = behaviours.get(routeName)?.(request) ?? {};

    if (delayMs)
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, request.timeout)));
    if (delayMs > request.timeout) throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
    if (isUnreachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (refusal) {
      const response = { status: refusal.status, data: refusal.body };
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, request, null, response);
    }
    return { status: 200, data: schema.parse(body), headers: {}, config: request };
  }

  function setBehaviour(
    routeName: string,
    behaviour: Behaviour | ((request: Request) => Behaviour),
  ) {
    if (!ROUTES[routeName]) throw new Error(`Unknown routeName "${routeName}"`);
    behaviours.set(routeName, typeof behaviour === 'function' ? behaviour : () => behaviour);
  }

  function getRequests(routeName: string) {
    return requests.filter((request) => findRouteName(request) === routeName);
  }

  return { handleRequest, setBehaviour, getRequests };
}
