import type { Files } from '../../device/files';
import { phoneName } from './identity';

// The Cache API keeps bytes across a reload, as the app's folder does on a phone.
const folder = () => caches.open(phoneName);
const addressOf = (name: string) => `/${encodeURIComponent(name)}`;

async function read(name: string): Promise<Blob> {
  const copy = await (await folder()).match(addressOf(name));
  if (!copy) {
    throw new Error(`No local copy is named ${name}`);
  }
  return copy.blob();
}

export const files: Files = {
  async keep(uri, name) {
    const photo = await (await fetch(uri)).blob();
    await (await folder()).put(addressOf(name), new Response(photo));
    return { bytes: photo.size };
  },
  uriOf: async name => URL.createObjectURL(await read(name)),
  async formOf(name) {
    const form = new FormData();
    form.append('file', await read(name), name);
    return form;
  },
  async remove(name) {
    await (await folder()).delete(addressOf(name));
  },
};

export async function countFiles(): Promise<number> {
  return (await (await folder()).keys()).length;
}
