import type { Complex } from '@jipkkachi/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Table } from './table.ts';

export const defineComplex = (sequelize: Sequelize): Table<Complex> =>
  sequelize.define('Complex', {
    id: { type: DataTypes.TEXT, primaryKey: true },
    name: DataTypes.TEXT,
    regionCode: DataTypes.TEXT,
    dongName: DataTypes.TEXT,
    lot: DataTypes.TEXT,
    yearBuilt: DataTypes.SMALLINT,
  });
