import type { Sequelize } from 'sequelize';
import { defineAlert } from './Alert.ts';
import { defineComplex } from './Complex.ts';
import { defineDevice } from './Device.ts';
import { defineFavorite } from './Favorite.ts';
import { defineRegion } from './Region.ts';

export interface Models {
  Alert: ReturnType<typeof defineAlert>;
  Complex: ReturnType<typeof defineComplex>;
  Device: ReturnType<typeof defineDevice>;
  Favorite: ReturnType<typeof defineFavorite>;
  Region: ReturnType<typeof defineRegion>;
}

export const defineModels = (sequelize: Sequelize): Models => ({
  Alert: defineAlert(sequelize),
  Complex: defineComplex(sequelize),
  Device: defineDevice(sequelize),
  Favorite: defineFavorite(sequelize),
  Region: defineRegion(sequelize),
});
