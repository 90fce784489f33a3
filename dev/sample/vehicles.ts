export interface Vehicle {
  brand: string;
  model: string;
  trim: string;
  /** A rough list price in won, before options. */
  price: number;
}

const inManWon: [string, string, string, number][] = [
  ['Hyundai', 'Grandeur', 'Hybrid Calligraphy', 5270],
  ['Hyundai', 'Avante', '1.6 Modern', 2360],
  ['Hyundai', 'Sonata', '2.0 Exclusive', 3260],
  ['Hyundai', 'Tucson', 'Hybrid Inspiration', 3860],
  ['Hyundai', 'Santa Fe', 'Hybrid Prestige', 4250],
  ['Hyundai', 'Palisade', '2.5 Turbo Calligraphy', 5790],
  ['Hyundai', 'Ioniq 5', 'Long Range Exclusive', 5410],
  ['Kia', 'Sorento', 'Hybrid Signature', 4470],
  ['Kia', 'Carnival', 'Hybrid Noblesse', 4530],
  ['Kia', 'Sportage', '1.6 Turbo Noblesse', 3200],
  ['Kia', 'K5', '2.0 Prestige', 2810],
  ['Kia', 'K8', 'Hybrid Signature', 4920],
  ['Kia', 'EV3', 'Long Range Earth', 4810],
  ['Kia', 'Ray', '1.0 Signature', 1900],
  ['Genesis', 'G80', '2.5 Turbo AWD', 6270],
  ['Genesis', 'GV70', '2.5 Turbo AWD', 5680],
  ['Genesis', 'GV80', '3.5 Turbo AWD', 7790],
  ['KGM', 'Torres', 'T7', 3230],
  ['Renault', 'Grand Koleos', 'E-Tech Hybrid Iconic', 4150],
  ['Chevrolet', 'Trax', 'RS', 2880],
  ['BMW', '5 Series', '520i M Sport', 7430],
  ['BMW', 'X3', '20 xDrive M Sport', 7990],
  ['Mercedes-Benz', 'E-Class', 'E 200 Avantgarde', 7500],
  ['Mercedes-Benz', 'GLC', '300 4MATIC', 8900],
  ['Tesla', 'Model Y', 'Long Range', 6310],
  ['Volvo', 'XC60', 'B5 Ultra', 7330],
  ['Lexus', 'ES', '300h Executive', 7190],
];

export const vehicles: Vehicle[] = inManWon.map(
  ([brand, model, trim, price]) => ({
    brand,
    model,
    trim,
    price: price * 10_000,
  }),
);
