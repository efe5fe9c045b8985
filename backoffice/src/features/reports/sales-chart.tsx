import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { SalesRow } from '@second-steep/domain/contracts/staff/report'
import { formatCents } from '@second-steep/domain/money'
import dayjs from 'dayjs'
import {
  Bar,
  BarChart,
  BarStack,
  CartesianGrid,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts'

import { Card } from '../../components/card'
import { formatDay } from '../../lib/dates'
import { useShell } from '../../shell/shell-context'
import { listDays, type Period } from './periods'

const SERIES_TOKENS = ['accent', 'success', 'outline', 'accent-ink']

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-muted)', fontSize: 12 },
}

const TOOLTIP_STYLES = {
  cursor: { fill: 'var(--color-fill)', stroke: 'none', radius: 8 },
  contentStyle: {
    background: 'var(--color-ink)',
    border: 0,
    borderRadius: 12,
    fontSize: 13,
  },
  labelStyle: { color: 'var(--color-page)', fontWeight: 600 },
  itemStyle: { color: 'var(--color-page)', padding: 0 },
}

interface SalesChartProps {
  period: Period
  today: string
  rows: SalesRow[]
}

/** One point a day, holding `salesCents` under each location's id. */
function listChartPoints({ period, rows }: SalesChartProps) {
  return listDays(period).map((day) => {
    const salesByLocation = rows
      .filter((row) => row.day === day)
      .map((row) => [row.locationId, row.salesCents])
    return { day, ...Object.fromEntries(salesByLocation) }
  })
}

/** `locations` fixes the colour order; `rows` adds the archived locations. */
function listSeries(locations: CafeLocation[], rows: SalesRow[]) {
  const namesById = new Map(
    rows.map((row) => [row.locationId, row.locationName]),
  )
  const ids = new Set([...locations.map(({ id }) => id), ...namesById.keys()])
  return [...ids]
    .map((id, index) => ({
      id,
      name: namesById.get(id),
      color: `var(--color-${SERIES_TOKENS[index % SERIES_TOKENS.length]})`,
    }))
    .filter(({ id }) => namesById.has(id))
}

export function SalesChart(props: SalesChartProps) {
  const series = listSeries(useShell().locations, props.rows)

  const legend = series.map(({ id, name, color }) => (
    <span
      key={id}
      className="ml-2 flex items-center gap-2 text-[13px] font-medium"
    >
      <span
        className="size-2.5 shrink-0 rounded-full"
        style={{ background: color }}
      />
      {name}
    </span>
  ))

  return (
    <Card
      title="Sales by day"
      description="Before tax, tips and refunds"
      actions={legend}
    >
      <BarChart
        responsive
        width="100%"
        height={240}
        title="Sales by day"
        data={listChartPoints(props)}
      >
        <CartesianGrid
          vertical={false}
          stroke="var(--color-line)"
          strokeDasharray="3 4"
        />
        <XAxis
          {...AXIS_PROPS}
          dataKey="day"
          minTickGap={24}
          tickFormatter={(day) => dayjs(day).format('MMM D')}
        />
        <YAxis
          {...AXIS_PROPS}
          width="auto"
          tickFormatter={(cents) => formatCents(cents).replace('.00', '')}
        />
        <Tooltip
          {...TOOLTIP_STYLES}
          separator=": "
          labelFormatter={(day) => formatDay(String(day), props.today)}
          formatter={(cents) => formatCents(Number(cents))}
        />
        <BarStack radius={[6, 6, 0, 0]}>
          {series.map(({ id, name, color }) => (
            <Bar
              key={id}
              dataKey={id}
              name={name}
              fill={color}
              maxBarSize={56}
              isAnimationActive={false}
            />
          ))}
        </BarStack>
      </BarChart>
    </Card>
  )
}
