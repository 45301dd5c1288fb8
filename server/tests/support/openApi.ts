import document from '../../openapi.json' with { type: 'json' };

export function resolveSchema(schema) {
  return schema?.$ref ? document.components.schemas[schema.$ref.split('/').pop()] : schema;
}

export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    access: operation['x-access'],
    pathParameterNames: [...path.matchAll(/{(\w+)}/g)].map((match) => match[1]),
    queryParameters: (operation.parameters ?? []).filter((parameter) => parameter.in === 'query'),
    jsonSchema: operation.requestBody?.content['application/json']?.schema,
    multipartSchema: operation.requestBody?.content['multipart/form-data']?.schema,
  })),
);

export function fillPath(path: string, values: Record<string, string>) {
  return path.replace(/{(\w+)}/g, (_match, name) => values[name]);
}
