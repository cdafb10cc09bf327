paths:
  /home:
    get:
      operationId: getHome
      summary: Get everything that Home shows, in one request
      responses:
        '200':
          description: The user's groups, games, dues and plan usage.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/Home'
                  - $ref: './payments.yaml#/components/schemas/HomeDues'
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Home:
      type: object
      required: [groups, games, unreadNotificationCount, user, usage]
      properties:
        groups: { type: array, items: { $ref: './groups.yaml#/components/schemas/Group' } }
        games:
          description: Each group's first 20 games from 24 hours ago onward, in any status.
          type: array
          items: { $ref: './games.yaml#/components/schemas/Game' }
        unreadNotificationCount: { type: integer }
        user: { $ref: './account.yaml#/components/schemas/User' }
        usage: { $ref: './plans.yaml#/components/schemas/UsageMonth' }
