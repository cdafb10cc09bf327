import { splitNameLines, spreadPositions } from './cardLayout';

test('a name of up to 22 characters stays on one line', () => {
  expect(splitNameLines('Aditya Kumar Deshpande')).toEqual(['Aditya Kumar Deshpande']);
});

test('a longer name breaks at the space nearest its middle', () => {
  expect(splitNameLines('Venkata Sai Laxman Vangipurappu')).toEqual([
    'Venkata Sai Laxman',
    'Vangipurappu',
  ]);
});

test('close positions move apart by minGap', () => {
  expect(spreadPositions([10, 11, 50], 10, 100)).toEqual([10, 20, 50]);
});

test('positions near maxPosition move back from it', () => {
  expect(spreadPositions([98, 99, 100], 10, 100)).toEqual([80, 90, 100]);
});
