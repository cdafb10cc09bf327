components:
  schemas:
    Rules:
      type: object
      additionalProperties: false
      properties:
        overCount: { $ref: '#/components/schemas/OverCount' }
        playersPerSide: { $ref: '#/components/schemas/PlayersPerSide' }
        tossWinner: { type: string, enum: [A, B] }
        tossDecision: { type: string, enum: [bat, bowl] }
        isRebowlEnabled: { type: boolean }
        isLastManStanding: { type: boolean }
        isFreeHitEnabled: { type: boolean }
        maxOversPerBowler: { type: integer, minimum: 0, maximum: 50, description: 0 is no limit. }
        retirementRuns: { type: integer, minimum: 0, maximum: 200, description: 0 is no limit. }
        runsLostPerWicket: { type: integer, minimum: 0, maximum: 20 }

    Payloads:
      type: object
      additionalProperties: false
      properties:
        innings_started:
          type: object
          additionalProperties: false
          required: [innings, batterId, bowlerId]
          properties:
            innings: { type: integer, minimum: 1, maximum: 2 }
            batterId: { $ref: '../common.yaml#/components/schemas/Id' }
            nonStrikerId: { $ref: '../common.yaml#/components/schemas/Id' }
            bowlerId: { $ref: '../common.yaml#/components/schemas/Id' }
        delivery: { $ref: '#/components/schemas/BallEvent' }
        batters_changed:
          description: The batters after an arrival or a change of strike. `batterId` faces next.
          type: object
          additionalProperties: false
          required: [batterId]
          properties:
            batterId: { $ref: '../common.yaml#/components/schemas/Id' }
            nonStrikerId: { $ref: '../common.yaml#/components/schemas/Id' }
        bowler_changed:
          type: object
          additionalProperties: false
          required: [bowlerId]
          properties:
            bowlerId: { $ref: '../common.yaml#/components/schemas/Id' }
        batter_retired:
          type: object
          additionalProperties: false
          required: [batterId, isOut]
          properties:
            batterId: { $ref: '../common.yaml#/components/schemas/Id' }
            isOut: { type: boolean }
        penalty_awarded:
          description: Runs for the batting side.
          type: object
          additionalProperties: false
          required: [runs]
          properties:
            runs: { type: integer, minimum: 1, maximum: 20 }
        overs_revised:
          type: object
          additionalProperties: false
          required: [overCount]
          properties:
            overCount: { $ref: '#/components/schemas/OverCount' }
            target:
              description: If absent, the target is one more than the first innings.
              type: integer
              minimum: 1
              maximum: 999
        innings_ended: { type: object, additionalProperties: false }
        result_entered: { $ref: '#/components/schemas/CricketResult' }

    OverCount: { type: integer, minimum: 1, maximum: 50 }
    PlayersPerSide: { type: integer, minimum: 2, maximum: 150 }

    BallEvent:
      type: object
      additionalProperties: false
      required: [innings, over, ball, batterId, bowlerId, runs, extraType, extraRuns]
      properties:
        innings: { type: integer, minimum: 1, maximum: 2 }
        over: { type: integer, minimum: 0, maximum: 49, description: The first over is 0. }
        ball: { type: integer, minimum: 1, maximum: 99 }
        batterId: { $ref: '../common.yaml#/components/schemas/Id' }
        nonStrikerId: { $ref: '../common.yaml#/components/schemas/Id' }
        bowlerId: { $ref: '../common.yaml#/components/schemas/Id' }
        runs: { type: integer, minimum: 0, maximum: 8, description: Runs off the bat. }
        extraType: { type: string, enum: [none, wide, noball, bye, legbye] }
        extraRuns:
          description: Excludes the automatic run for a wide or a no-ball.
          type: integer
          minimum: 0
          maximum: 8
        byeType:
          description: The type of `extraRuns` on a no-ball.
          type: string
          enum: [bye, legbye]
        isBoundary: { type: boolean, description: False for a 4 or a 6 that was run. }
        wicketType:
          type: string
          enum:
            [bowled, caught, run_out, lbw, stumped, hit_wicket, obstructing_field, hit_ball_twice]
        dismissedId: { $ref: '../common.yaml#/components/schemas/Id' }
        fielderId: { $ref: '../common.yaml#/components/schemas/Id' }
        angleDeg:
          description: The shot's direction, clockwise from straight behind the batter.
          type: integer
          minimum: 0
          maximum: 359

    CricketResult:
      type: object
      additionalProperties: false
      required: [battingFirst, playersPerSide, scores, performances]
      properties:
        battingFirst: { type: string, enum: [A, B] }
        playersPerSide: { $ref: '#/components/schemas/PlayersPerSide' }
        scores:
          type: object
          additionalProperties: false
          required: [A, B]
          properties:
            A: { $ref: '#/components/schemas/InningsScore' }
            B: { $ref: '#/components/schemas/InningsScore' }
        performances:
          type: array
          maxItems: 300
          items:
            type: object
            additionalProperties: false
            required: [playerId, team, runs, wickets]
            properties:
              playerId: { $ref: '../common.yaml#/components/schemas/Id' }
              team: { type: string, enum: [A, B] }
              runs: { type: integer, minimum: 0, maximum: 999 }
              wickets: { type: integer, minimum: 0, maximum: 150 }

    InningsScore:
      type: object
      additionalProperties: false
      required: [runs]
      properties:
        runs: { type: integer, minimum: 0, maximum: 999 }
        wickets: { type: integer, minimum: 0, maximum: 150 }
        legalBallCount: { type: integer, minimum: 0, maximum: 300 }
