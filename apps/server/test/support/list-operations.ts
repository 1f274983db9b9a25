/** The operations of the OpenAPI document that the server publishes. */
export async function listOperations(server) {
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      bodySchema: requestBody?.content['application/json'].schema,
    })),
  );
}
