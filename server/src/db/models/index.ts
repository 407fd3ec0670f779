import type { Sequelize } from 'sequelize';
import { defineComplex } from './Complex.ts';
import { defineRegion } from './Region.ts';

export interface Models {
  Complex: ReturnType<typeof defineComplex>;
  Region: ReturnType<typeof defineRegion>;
}

export const defineModels = (sequelize: Sequelize): Models => ({
  Complex: defineComplex(sequelize),
  Region: defineRegion(sequelize),
});
