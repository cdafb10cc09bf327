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
        playersPerSide:
          description: The most players that a team has on the mat. A smaller team fields everyone.
          type: integer
          minimum: 1
          maximum: 15
        firstRaidingTeam: { $ref: './timed.yaml#/components/schemas/Team' }
    Payloads:
      type: object
      additionalProperties: false
      properties:
        period_started: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        clock_paused: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        clock_resumed: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        period_ended: { $ref: './timed.yaml#/components/schemas/TimerPayload' }
        raid:
          description: A ScoreEvent. `team` raids, `scorerId` is the raider and `points` counts touches.
          type: object
          additionalProperties: false
          required: [team, kind, points]
          properties:
            team: { $ref: './timed.yaml#/components/schemas/Team' }
            kind: { type: string, enum: [raid] }
            points: { type: integer, minimum: 0, maximum: 15 }
            hasBonus: { type: boolean }
            isRaiderOut: { type: boolean }
            scorerId: { $ref: '../common.yaml#/components/schemas/Id' }
            tacklerId: { $ref: '../common.yaml#/components/schemas/Id' }
            clock: { $ref: './timed.yaml#/components/schemas/Clock' }
        technical_point:
          type: object
          additionalProperties: false
          required: [team, kind, points]
          properties:
            team: { $ref: './timed.yaml#/components/schemas/Team' }
            kind: { type: string, enum: [technical_point] }
            points: { type: integer, minimum: 1, maximum: 5 }
            clock: { $ref: './timed.yaml#/components/schemas/Clock' }
        result_entered:
          type: object
          additionalProperties: false
          properties:
            totals: { $ref: './timed.yaml#/components/schemas/Totals' }
