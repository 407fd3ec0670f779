import type { Model, ModelStatic } from 'sequelize';

export type Table<
  Row extends object,
  NewRow extends object = Row,
> = ModelStatic<Model<Row, NewRow> & Row>;
