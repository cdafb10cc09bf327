components:
  schemas:
    Rules:
      type: object
      additionalProperties: false
      properties:
        periodCount: { $ref: './timed.yaml#/components/schemas/PeriodCount' }
        periodMinutes: { $ref: './timed.yaml#/components/schemas/PeriodMinutes' }
        extraPeriodCount: { $ref: './timed.yaml#/components/schemas/ExtraPeriodCount' }
        extraPeriodMinutes: { $ref: './timed.yaml#/components/schemas/PeriodMinutes' }
        isCountdown: { type: boolean }
        isSecondYellowRed: { type: boolean }
        shootoutKickCount:
          description: The kicks of each team before sudden death. 0 disables the shoot-out.
          type: integer
          minimum: 0
          maximum: 11
    Payloads:
      type: object
      additionalProperties: false
      properties:
        period_started: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        clock_paused: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        clock_resumed: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        period_ended: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        score:
          description: A ScoreEvent. `team` is the scorer's side, so an own goal counts for the other.
          type: object
          additionalProperties: false
          required: [team, kind, points]
          properties:
            team: { $ref: './timed.yaml#/components/schemas/Team' }
            kind:
              type: string
              enum: [goal, penalty_goal, own_goal, free_throw, field_goal, three_pointer]
            points: { type: integer, minimum: 1, maximum: 3 }
            scorerId: { $ref: '../common.yaml#/components/schemas/Id' }
            assistId: { $ref: '../common.yaml#/components/schemas/Id' }
            clock: { $ref: './timed.yaml#/components/schemas/Clock' }
        card:
          type: object
          additionalProperties: false
          required: [team, kind]
          properties:
            team: { $ref: './timed.yaml#/components/schemas/Team' }
            kind: { type: string, enum: [green_card, yellow_card, red_card] }
            playerId: { $ref: '../common.yaml#/components/schemas/Id' }
            clock: { $ref: './timed.yaml#/components/schemas/Clock' }
        shootout_started:
          description: '`team` takes the first kick.'
          type: object
          additionalProperties: false
          required: [team]
          properties:
            team: { $ref: './timed.yaml#/components/schemas/Team' }
        shootout_kick:
          type: object
          additionalProperties: false
          required: [team, kind]
          properties:
            team: { $ref: './timed.yaml#/components/schemas/Team' }
            kind: { type: string, enum: [shootout_goal, shootout_miss] }
            scorerId: { $ref: '../common.yaml#/components/schemas/Id' }
        result_entered:
          type: object
          additionalProperties: false
          properties:
            totals: { $ref: './timed.yaml#/components/schemas/Totals' }
            shootoutScore:
              type: object
              additionalProperties: false
              required: [A, B]
              properties:
                A: { type: integer, minimum: 0, maximum: 50 }
                B: { type: integer, minimum: 0, maximum: 50 }
