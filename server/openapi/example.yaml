paths:
  /example-group:
    get:
      operationId: getExampleGroup
      summary: Get the read-only example group
      description: The first request creates the group. Its latest game is always in the future.
      responses:
        '200':
          description: The group document and its games, latest start first.
          content:
            application/json:
              schema:
                type: object
                required: [group, games]
                properties:
                  group: { $ref: './groups.yaml#/components/schemas/Group' }
                  games: { type: array, items: { $ref: './games.yaml#/components/schemas/Game' } }
        default: { $ref: './common.yaml#/components/responses/Error' }
