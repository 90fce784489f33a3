import {
  Injectable,
  type ArgumentMetadata,
  type PipeTransform,
} from '@nestjs/common';
import * as z from 'zod';
import { fieldErrorsOf } from '@chulgo/domain';
import { invalid, Refusal } from './refusal';

/** Parses each argument with its schema. A path that can name nothing is a 404. */
@Injectable()
export class SchemaPipe implements PipeTransform {
  transform(value: unknown, { schema, type }: ArgumentMetadata): unknown {
    if (type === 'custom') {
      return value;
    }
    if (!(schema instanceof z.ZodType)) {
      throw new Error(`A ${type} argument has no schema`);
    }
    const result = schema.safeParse(value);
    if (result.success) {
      return result.data;
    }
    throw type === 'param'
      ? new Refusal('not_found')
      : invalid(fieldErrorsOf(result.error));
  }
}
