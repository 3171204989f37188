export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
