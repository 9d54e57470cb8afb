export const HEADINGS_BY_TREATMENT = {
  drapery: ['pinch_pleat', 'ripple_fold', 'grommet', 'rod_pocket'],
  roman: ['flat', 'hobbled', 'relaxed']
};

export const OPENING_STATES_BY_TREATMENT = {
  drapery: ['open', 'half_open', 'closed', 'tied_back'],
  roman: ['open', 'half_open', 'closed']
};

export const DEFAULT_STYLE_BY_TREATMENT = {
  drapery: {
    treatment: 'drapery',
    heading: 'pinch_pleat',
    mount: 'outside',
    length: 'floor',
    openingState: 'open',
    hardwareFinish: null
  },
  roman: {
    treatment: 'roman',
    heading: 'flat',
    mount: 'outside',
    length: 'sill',
    openingState: 'half_open',
    hardwareFinish: null
  }
};

export const TREATMENTS = Object.keys(HEADINGS_BY_TREATMENT);
export const MOUNTS = ['outside', 'inside'];
export const LENGTHS = ['sill', 'apron', 'floor'];
export const HARDWARE_FINISHES = ['black', 'brass', 'nickel', 'wood'];

export const HARDWARE_FINISH_BY_DIRECTION = {
  modern: 'black',
  traditional: 'brass',
  coastal: 'wood',
  minimal: 'nickel'
};

export const DIRECTION_PRESETS = Object.keys(HARDWARE_FINISH_BY_DIRECTION);
