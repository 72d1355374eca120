// The four groups of rules. Each is a step of the wizard and a sheet on the dashboard.
import { DetailsFields } from './details-fields.jsx'
import { describeLooks, describeReveal, describeSchedule, describeShots } from './event-rules.js'
import { LooksFields } from './looks-fields.jsx'
import { RevealFields } from './reveal-fields.jsx'
import { ShotsFields } from './shots-fields.jsx'

export const RULE_SECTIONS = [
  {
    title: 'Name and time',
    question: 'What’s the occasion?',
    icon: 'calendar-blank-outline',
    validatedFields: ['name', 'ends_at'],
    describe: describeSchedule,
    Fields: DetailsFields
  },
  {
    title: 'Shots',
    question: 'How many shots does each guest get?',
    icon: 'camera-iris',
    validatedFields: [],
    describe: describeShots,
    Fields: ShotsFields
  },
  {
    title: 'Reveal',
    question: 'When does the album develop?',
    icon: 'timer-sand',
    validatedFields: [],
    describe: describeReveal,
    Fields: RevealFields
  },
  {
    title: 'Looks',
    question: 'Which film can guests load?',
    icon: 'palette-outline',
    validatedFields: ['allowed_looks'],
    describe: describeLooks,
    Fields: LooksFields
  }
]

export function hasSectionError ({ section, errors }) {
  return section.validatedFields.some(field => errors[field])
}
