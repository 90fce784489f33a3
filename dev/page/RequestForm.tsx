import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  dayMs,
  hourMs,
  minuteMs,
  productTypes,
  type ProductType,
} from '@chulgo/domain';
import { between } from '../sample/chance';
import { sampleRequest } from '../sample/requests';
import { vehicles } from '../sample/vehicles';
import { devApi } from './devApi';
import { Problem } from './Problem';
import { productNames } from './wording';

const deadlines = {
  '1 minute': minuteMs,
  '5 minutes': 5 * minuteMs,
  '1 hour': hourMs,
  '1 day': dayMs,
  '7 days': 7 * dayMs,
};

const timerSeconds = 15;

interface Choices {
  vehicle: number;
  productType: ProductType;
  openForMs: number;
  notes: string;
}

export function RequestForm({ onPosted }: { onPosted(id: string): void }) {
  const [post, { error, isLoading }] = devApi.usePostMutation();
  const [timerOn, setTimerOn] = useState(false);
  const { register, handleSubmit } = useForm<Choices>({
    defaultValues: {
      vehicle: 0,
      productType: 'lease',
      openForMs: hourMs,
      notes: '',
    },
  });

  useEffect(() => {
    if (timerOn) {
      const timer = setInterval(
        () => post(sampleRequest(Date.now() + between(1, 24) * hourMs)),
        timerSeconds * 1000,
      );
      return () => clearInterval(timer);
    }
  }, [timerOn, post]);

  async function submit({ vehicle, productType, openForMs, notes }: Choices) {
    const request = sampleRequest(
      Date.now() + openForMs,
      vehicles[vehicle],
      productType,
    );
    const { data } = await post({ ...request, notes });
    if (data) {
      onPosted(data.id);
    }
  }

  return (
    <form className="card columns" onSubmit={handleSubmit(submit)}>
      <label className="field whole">
        Vehicle
        <select {...register('vehicle', { valueAsNumber: true })}>
          {vehicles.map(({ brand, model, trim }, index) => (
            <option key={model} value={index}>
              {brand} {model} {trim}
            </option>
          ))}
        </select>
      </label>
      <label className="field">
        Product
        <select {...register('productType')}>
          {productTypes.map(type => (
            <option key={type} value={type}>
              {productNames[type]}
            </option>
          ))}
        </select>
      </label>
      <label className="field">
        Deadline in
        <select {...register('openForMs', { valueAsNumber: true })}>
          {Object.entries(deadlines).map(([label, ms]) => (
            <option key={label} value={ms}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label className="field whole">
        Notes for the dealers
        <input {...register('notes')} />
      </label>
      <button className="primary whole" disabled={isLoading}>
        Post request
      </button>
      <label className="check whole">
        <input
          type="checkbox"
          checked={timerOn}
          onChange={event => setTimerOn(event.target.checked)}
        />
        Also post a random one every {timerSeconds} seconds
      </label>
      <Problem error={error} />
    </form>
  );
}
