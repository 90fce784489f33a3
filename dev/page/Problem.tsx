import * as z from 'zod';
import { errorSchema } from '@chulgo/domain';

const refusalSchema = z.object({ data: errorSchema });

/** Shows a refusal as the API worded it, since the reader is a developer. */
export function Problem({ error }: { error: unknown }) {
  if (!error) {
    return null;
  }
  const refusal = refusalSchema.safeParse(error).data?.data;
  if (!refusal) {
    return <p role="alert">No answer came. Is npm run dev still running?</p>;
  }
  return (
    <p role="alert">
      {refusal.message}{' '}
      <code>
        {refusal.fields ? JSON.stringify(refusal.fields) : refusal.code}
      </code>
    </p>
  );
}
