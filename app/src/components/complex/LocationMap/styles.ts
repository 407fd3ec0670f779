import { makeStyles, radius, space } from '../../../styles';

export const MAP_HEIGHT = 220;

/** Wider than any name, so that a name can be centred on its point. */
const NAME_BOX_WIDTH = 200;

export const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.xs },
  window: {
    height: MAP_HEIGHT,
    borderRadius: radius.card - space.xs,
    overflow: 'hidden',
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.fill,
  },
  canvas: { height: MAP_HEIGHT, pointerEvents: 'none' },
  name: {
    position: 'absolute',
    width: NAME_BOX_WIDTH,
    marginLeft: -NAME_BOX_WIDTH / 2,
    alignItems: 'center',
  },
  ownName: {
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  scale: { position: 'absolute', left: space.md, bottom: space.md },
  scaleBar: {
    height: space.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
}));
