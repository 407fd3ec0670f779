import type { Alert } from '@jipkkachi/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Table } from './table.ts';

interface AlertRow extends Omit<Alert, 'createdAt' | 'sentAt' | 'deal'> {
  createdAt: Date;
  sentAt: Date | null;
}

export const defineAlert = (sequelize: Sequelize): Table<AlertRow> =>
  sequelize.define('Alert', {
    id: { type: DataTypes.UUID, primaryKey: true },
    deviceId: DataTypes.UUID,
    complexId: DataTypes.TEXT,
    dealId: DataTypes.BIGINT,
    kind: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    sentAt: DataTypes.DATE,
    read: DataTypes.BOOLEAN,
    status: DataTypes.TEXT,
  });
