# Schemas that the goals and kabaddi engines share.
components:
  schemas:
    Team: { type: string, enum: [A, B] }
    Clock:
      description: The match minute, such as `36`, or `25+2` in added time. It determines the period.
      type: string
      maxLength: 6
      pattern: '^[1-9]\d{0,2}(\+[1-9]\d?)?$'
    PeriodCount: { type: integer, minimum: 1, maximum: 4 }
    PeriodMinutes: { type: integer, minimum: 1, maximum: 120 }
    ExtraPeriodCount:
      description: The periods in one round of extra time.
      type: integer
      minimum: 1
      maximum: 2
    TimerPayload:
      description: The match clock is derived from the `occurredAt` of these events.
      type: object
      additionalProperties: false
    Totals:
      description: Points that have no event of their own. They are added to the points of the events.
      type: array
      maxItems: 302
      items:
        type: object
        additionalProperties: false
        required: [team, points]
        properties:
          team: { $ref: '#/components/schemas/Team' }
          scorerId: { $ref: '../common.yaml#/components/schemas/Id' }
          points: { type: integer, minimum: 0, maximum: 300 }
