import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

export const COLUMN_COUNT = 3
export const TILE_GAP = 2

/** The size of a 3:4 tile in a grid that spans the screen. */
export function useTileSize () {
  const { width: windowWidth } = useWindowDimensions()

  return useMemo(() => {
    const width = (windowWidth - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT
    return { width, height: Math.round(width * 4 / 3) }
  }, [windowWidth])
}
