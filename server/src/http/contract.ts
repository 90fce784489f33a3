import { STATUS_CODES } from 'node:http';
import { applyDecorators, HttpCode, Param } from '@nestjs/common';
import { RouteSchema } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import * as z from 'zod';
import { idSchema } from '@chulgo/domain';

/**
 * Declares a route's usual answer, and any other success. Fastify writes only
 * the fields that the schema names, and the OpenAPI document shows the same.
 */
export function Answers(
  status: number,
  schema?: z.ZodType,
  others: Record<number, z.ZodType> = {},
): MethodDecorator {
  const answers = Object.entries({ ...others, [status]: schema });
  const bodies = answers.flatMap(([code, body]) =>
    body ? [[code, z.toJSONSchema(body, { target: 'openapi-3.0' })]] : [],
  );
  return applyDecorators(
    HttpCode(status),
    RouteSchema({ response: Object.fromEntries(bodies) }),
    ...answers.map(([code, standardSchema]) =>
      ApiResponse({
        status: Number(code),
        description: STATUS_CODES[code],
        standardSchema,
      }),
    ),
  );
}

export function Id(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
