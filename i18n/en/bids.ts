export default {
  money: {
    readBack: '₩{{digits}} · {{said}}',
    meantMan: 'That is {{typed}}. Did you mean {{meant}}?',
    use: 'Use {{amount}}',
  },
};
